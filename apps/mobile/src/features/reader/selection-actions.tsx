import { noteAction, scrapAction, stickerAction } from '@/features/annotations/selection-actions';
import { translateAction } from '@/features/online/translate-sheet';
import { copyText } from '@/platform/clipboard';
import * as strings from '@/ui/strings';
import type { SelectionAction } from './action';

const copy: SelectionAction = {
  label: strings.reader.selection.copy,
  icon: 'copy-outline',
  onPress({ text }, { clearSelection }) {
    void copyText(text);
    clearSelection();
  },
};

/** The selection bar, five to a row. */
export const selectionActions: SelectionAction[] = [noteAction, scrapAction, stickerAction, copy, translateAction];
