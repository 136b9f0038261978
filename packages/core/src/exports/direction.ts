/** The blocks of Hebrew, Arabic, Syriac, Thaana and N'Ko, and their presentation forms. */
export const RIGHT_TO_LEFT = String.raw`\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc`;

const STARTS_FROM_RIGHT = new RegExp(String.raw`^\P{L}*(?=\p{L})[${RIGHT_TO_LEFT}]`, 'u');

/** A paragraph runs the way of its first letter, as in Unicode's bidirectional algorithm. */
export const isRightToLeft = (text: string): boolean => STARTS_FROM_RIGHT.test(text);
