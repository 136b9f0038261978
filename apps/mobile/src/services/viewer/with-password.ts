import type { Book } from '@reader/core';
import type { BookFile } from '@reader/viewer/protocol';
import { bookFileOf, keepBookPassword } from '@/data';
import { askText } from '@/ui';
import * as strings from '@/ui/strings';
import { failureCodeOf } from './failure-text';

const PASSWORD_TRIES = 3;

const words = strings.importing.password;

interface Refusals {
  gaveUp: string;
  declined: string;
}

/** Runs work on a file, asking for its password for as long as that is what it lacks. */
export async function withPassword<Result>(
  file: BookFile,
  name: string,
  refusals: Refusals,
  work: (file: BookFile) => Promise<Result>,
): Promise<{ result: Result; password: string | undefined }> {
  let { password } = file;
  for (let tries = 0; ; tries++) {
    try {
      return { result: await work({ ...file, password }), password };
    } catch (error) {
      if (!failureCodeOf(error).startsWith('password')) throw error;
    }
    if (tries === PASSWORD_TRIES) throw new Error(refusals.gaveUp);
    const typed = await askText({
      title: words.title,
      text: words.text(name),
      action: words.action,
      input: { label: words.label, secret: true, error: tries > 0 ? words.wrong(PASSWORD_TRIES - tries) : undefined },
    });
    if (typed === null) throw new Error(refusals.declined);
    password = typed;
  }
}

/** The same for a book of the library. A password that opens it is kept. */
export async function withUnlockedBook<Result>(book: Book, work: (file: BookFile) => Promise<Result>): Promise<Result> {
  const file = await bookFileOf(book);
  const { result, password } = await withPassword(file, book.fileName, strings.editors.locked, work);
  if (password !== undefined && password !== file.password) await keepBookPassword(book.id, password);
  return result;
}
