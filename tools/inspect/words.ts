import { openBook } from './open.ts';
import { chosenSheets, type Command } from './verb.ts';

export async function* words(command: Command): AsyncGenerator<object> {
  const book = await openBook(command);
  for (const sheet of chosenSheets(command, book.sheetCount)) {
    yield { page: sheet + 1, words: (await book.words(sheet)).map(({ text, rect }) => ({ text, rect })) };
  }
}
