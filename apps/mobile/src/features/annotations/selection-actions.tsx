import { newAnnotation } from '@reader/core';
import type { ReactElement } from 'react';
import { store, useAppSelector } from '@/data';
import { newId } from '@/platform/ids';
import type { SelectionAction } from '@/reader/plug-ins';
import { saveAnnotations } from '@/services/annotations';
import * as strings from '@/ui/strings';
import { AnnotationEditor } from './annotation-editor';
import { Dot } from './colour-dots';
import { DrawingMode } from './drawing/drawing-mode';
import { typeIcons } from './type-icons';

function NextColour(): ReactElement {
  return <Dot colour={useAppSelector((state) => state.marking.noteColour)} size={22} />;
}

/** A scrap opens no editor. Where there are no words to take, it is a dragged box. */
const adding = (type: 'note' | 'sticker' | 'scrap'): SelectionAction => ({
  label: strings.annotations.types[type],
  icon: type === 'scrap' ? <NextColour /> : typeIcons[type],
  withoutText: true,
  onPress(selection, { book, open, close, clearSelection }) {
    if (type === 'scrap' && selection.rects.length === 0) return open(<DrawingMode firstTool="scrap" />);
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
