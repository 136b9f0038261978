import { setStringAsync } from 'expo-clipboard';
import { translateAction } from '@/features/online/translate-sheet';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';
import type { SelectionAction } from './action';

const copy: SelectionAction = {
  label: strings.reader.selection.copy,
  icon: 'copy-outline',
  async onPress({ text }, { clearSelection }) {
    if (!(await setStringAsync(text))) return toast(strings.reader.selection.notCopied, { tone: 'error' });
    toast(strings.reader.selection.copied, { tone: 'success' });
    clearSelection();
  },
};

/** The selection bar, five to a row. */
export const selectionActions: SelectionAction[] = [copy, translateAction];
