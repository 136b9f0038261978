export const OPTIONS = {
  pages: { type: 'string' },
  width: { type: 'string' },
  out: { type: 'string' },
  split: { type: 'boolean' },
  reflow: { type: 'string' },
  mode: { type: 'string' },
  password: { type: 'string' },
} as const;

export interface Command {
  path: string;
  /** The words after the book's path. */
  rest: string[];
  options: { [Name in keyof typeof OPTIONS]?: (typeof OPTIONS)[Name]['type'] extends 'boolean' ? boolean : string };
}

/** Yields the objects to print. */
export type Verb = (command: Command) => AsyncGenerator<object>;

export function wholeNumber(text: string, what: string, largest: number): number {
  const value = Number(text);
  if (/^\d+$/.test(text.trim()) && value >= 1 && value <= largest) return value;
  throw new Error(`${what} must be a whole number from 1 to ${largest}, not "${text}"`);
}

/** The sheets that `--pages` names, from 0. */
export function chosenSheets({ options }: Command, sheetCount: number): number[] {
  if (!options.pages) throw new Error('Name the pages, as in --pages 1,5,9');
  return options.pages.split(',').map((page) => wholeNumber(page, 'A page', sheetCount) - 1);
}
