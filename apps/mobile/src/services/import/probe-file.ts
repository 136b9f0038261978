import { titleOnSheet } from '@reader/pages';
import type { BookFile, jobCalls, ResultOf } from '@reader/viewer/protocol';
import { COVER_WIDTH } from '@/services/covers/cover-files';
import { viewer } from '@/services/viewer/viewer';
import { withPassword } from '@/services/viewer/with-password';
import * as strings from '@/ui/strings';

export type Probe = ResultOf<typeof jobCalls.probe> & { password: string | undefined };

/** Reads a file's sheets, outline, metadata and cover, asking for its password if it has one. */
export async function probeFile(file: BookFile, name: string, signal: AbortSignal): Promise<Probe> {
  const { result, password } = await withPassword(file, name, strings.importing.password, (unlocked) =>
    viewer.call('probe', { file: unlocked, coverWidth: COVER_WIDTH }, signal),
  );
  return { ...result, password };
}

/** Empty where there is none, or the page can't be read. */
export async function titleOnFirstPage(file: BookFile, signal: AbortSignal): Promise<string> {
  return titleOnSheet(await viewer.call('words', { file, sheet: 0 }, signal).catch(() => [])) ?? '';
}
