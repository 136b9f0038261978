import { newAnnotation } from '@reader/core';
import type { SelectionAction } from '@/features/reader/action';
import { newId } from '@/platform/ids';
import { store } from '@/store';
import * as strings from '@/ui/strings';
import { AnnotationEditor } from './annotation-editor';
import { saveAnnotations } from './records';
import { typeIcons } from './type-icons';

/** A scrap is only a highlight, so it needs words and opens no editor. */
const adding = (type: 'note' | 'sticker' | 'scrap'): SelectionAction => ({
  label: strings.annotations.types[type],
  icon: typeIcons[type],
  withoutText: type !== 'scrap',
  onPress(selection, { book, open, close, clearSelection }) {
    const color = store.getState().marking.noteColour;
    const annotation = newAnnotation({ id: newId(), bookId: book.id, type, color }, selection);
    saveAnnotations([annotation]);
    clearSelection();
    if (type !== 'scrap') open(<AnnotationEditor key={annotation.id} opened={annotation} isNew onClose={close} />);
  },
});

export const noteAction = adding('note');
export const scrapAction = adding('scrap');
export const stickerAction = adding('sticker');
