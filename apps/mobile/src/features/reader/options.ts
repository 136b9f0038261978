import type { Choice } from '@/ui';

/** The chips for a table of labels, in the table's order. */
export const optionsOf = <Value extends string>(labels: Record<Value, string>): Choice<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
