import { noteAction, scrapAction, stickerAction } from '@/features/annotations/selection-actions';
import { defineAction } from '@/features/lookup/define';
import { searchActions } from '@/features/lookup/searches';
import { translateAction } from '@/features/online/translate-sheet';
import { speakAction } from '@/features/speech/speech-bar';
import { quoteAction } from '@/features/summary/reader-actions';
import type { SelectionAction } from './action';

/** The selection bar, five to a row. */
export const selectionActions: SelectionAction[] = [
  noteAction,
  scrapAction,
  stickerAction,
  quoteAction,
  speakAction,
  translateAction,
  defineAction,
  ...searchActions,
];
