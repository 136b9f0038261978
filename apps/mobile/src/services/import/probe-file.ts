import { type BookFile, type jobCalls, type ResultOf, ViewerFailure } from '@reader/viewer/protocol';
import { COVER_WIDTH } from '@/services/covers/cover-files';
import { viewer } from '@/services/viewer/viewer';
import { askText } from '@/ui';
import * as strings from '@/ui/strings';

const PASSWORD_TRIES = 3;

export type Probe = ResultOf<typeof jobCalls.probe> & { password: string | undefined };

const wantsPassword = (error: unknown): boolean =>
  error instanceof ViewerFailure && (error.code === 'password-needed' || error.code === 'password-wrong');

/** Reads a file's sheets, outline, metadata and cover, asking for its password if it has one. */
export async function probeFile(file: BookFile, name: string, signal: AbortSignal): Promise<Probe> {
  const words = strings.importing.password;
  let password: string | undefined;
  for (let tries = 0; ; tries++) {
    try {
      const probe = await viewer.call('probe', { file: { ...file, password }, coverWidth: COVER_WIDTH }, signal);
      return { ...probe, password };
    } catch (error) {
      if (!wantsPassword(error)) throw error;
    }
    if (tries === PASSWORD_TRIES) throw new Error(words.gaveUp);
    const typed = await askText({
      title: words.title,
      text: words.text(name),
      action: words.action,
      input: { label: words.label, secret: true, error: tries > 0 ? words.wrong(PASSWORD_TRIES - tries) : undefined },
    });
    if (typed === null) throw new Error(words.declined);
    password = typed;
  }
}
