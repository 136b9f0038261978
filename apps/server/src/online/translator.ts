export interface Translator {
  /** The codes of the languages that it translates from and to. */
  pairs(): Promise<{ from: string; to: string }[]>;
  /** The codes are one of its pairs. */
  translate(text: string, from: string, to: string): Promise<string>;
}
