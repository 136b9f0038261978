import type { Choice } from '@/ui';

/** Turns a table of labels into the options of a picker or a row of chips, in the table's order. */
export const optionsOf = <Value extends string>(labels: Readonly<Record<Value, string>>): Choice<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
