import { compareNames, type Language } from '@reader/core';
import type { ReactElement } from 'react';
import { PickerField } from '@/ui';

interface Props {
  label: string;
  /** May hold a language more than once. */
  languages: Language[];
  value: string;
  onChange(code: string): void;
}

export function LanguagePicker({ languages, ...picker }: Props): ReactElement {
  const options = [...new Map(languages.map(({ code, name }) => [code, { value: code, label: name }])).values()];
  return <PickerField options={options.sort((a, b) => compareNames(a.label, b.label))} {...picker} />;
}
