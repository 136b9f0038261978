import {
  canIndent,
  canMove,
  canOutdent,
  type ContentsRow,
  indentRow,
  MAX_DETAIL_LENGTH,
  moveRow,
  outdentRow,
  removeRow,
  setRowPlace,
  tidyName,
} from '@reader/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookPages } from '@/services/pages/book-pages';
import { askText, Icon, type IconName, Text, TOUCH_TARGET, TIGHT_TEXT_SCALE, Touchable } from '@/ui';
import * as strings from '@/ui/strings';
import { askPage } from './ask-page';

const words = strings.editors.contents;

export async function askEntryTitle(wording: { title: string; action: string }, initial = ''): Promise<string | null> {
  const check = (text: string): string | null => {
    if (text.length > MAX_DETAIL_LENGTH) return strings.editors.metadata.problems['too-long'];
    return tidyName(text) ? null : words.titleRequired;
  };
  const typed = await askText({ ...wording, input: { label: words.entryTitle, initial, check } });
  return typed && tidyName(typed);
}

interface Props {
  rows: readonly ContentsRow[];
  row: ContentsRow;
  pages: BookPages;
  onChange(rows: ContentsRow[]): void;
}

/** What can be done to the selected entry. */
export function EntryTools({ rows, row, pages, onChange }: Props): ReactElement {
  const index = rows.indexOf(row);
  const action = strings.common.done;

  async function rename(): Promise<void> {
    const title = await askEntryTitle({ title: words.rename, action }, row.title);
    if (title !== null) onChange(rows.map((other) => (other === row ? { ...row, title, origin: 'manual' } : other)));
  }

  async function setPage(): Promise<void> {
    const current = row.place && pages.pageOf(row.place);
    const page = await askPage(pages, current ?? 0, { title: words.setPage, action });
    if (page !== null && page !== current) onChange(setRowPlace(rows, index, pages.placeOf(page), pages.pageOf));
  }

  const tool = (icon: IconName, label: string, onPress: () => unknown, enabled = true): ReactElement => (
    <Touchable aria-label={label} disabled={!enabled} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={20} />
      <Text variant="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.tools}>
      {tool('arrow-up', words.up, () => onChange(moveRow(rows, index, -1)), canMove(rows, index, -1))}
      {tool('arrow-down', words.down, () => onChange(moveRow(rows, index, 1)), canMove(rows, index, 1))}
      {tool('arrow-back', words.outdent, () => onChange(outdentRow(rows, index)), canOutdent(rows, index))}
      {tool('arrow-forward', words.indent, () => onChange(indentRow(rows, index)), canIndent(rows, index))}
      {tool('create-outline', words.rename, rename)}
      {tool('document-text-outline', words.setPage, setPage)}
      {tool('trash-outline', strings.common.delete, () => onChange(removeRow(rows, index)))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: {
    flexGrow: 1,
    width: '25%',
    minHeight: TOUCH_TARGET + 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
