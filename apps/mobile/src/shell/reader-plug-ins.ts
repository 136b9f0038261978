import { drawTool } from '@/features/annotations/drawing/drawing-mode';
import { PageMarks } from '@/features/annotations/page-marks';
import { noteAction, scrapAction, stickerAction } from '@/features/annotations/selection-actions';
import { defineAction } from '@/features/lookup/define';
import { searchActions } from '@/features/lookup/searches';
import { translateAction } from '@/features/online/translate-panel';
import { SplitOffer } from '@/features/reading/display/split-offer';
import { FileComments } from '@/features/reading/file-comments';
import { searchInBookAction } from '@/features/reading/search/search-action';
import { SearchBar } from '@/features/reading/search/search-bar';
import { readingTools } from '@/features/reading/tools';
import { RecogniseButton } from '@/features/recognition/recognise-button';
import { RecogniseRow } from '@/features/recognition/recognise-panel';
import { RecognitionCompanion } from '@/features/recognition/recognition-companion';
import { listenAction, listenTool, speakAction, SpeechBar } from '@/features/speech/speech-bar';
import { quoteAction, summaryTool } from '@/features/summary/reader-actions';
import { NewerPlaceChip } from '@/features/sync/newer-place-chip';
import type { PlugIns } from '@/reader/plug-ins';

export const readerPlugIns: PlugIns = {
  // Six fit across the narrowest phone.
  tools: [...readingTools, drawTool, listenTool, summaryTool],
  selectionActions: [
    noteAction,
    scrapAction,
    stickerAction,
    defineAction,
    translateAction,
    searchInBookAction,
    quoteAction,
    speakAction,
    listenAction,
    ...searchActions,
  ],
  companions: [PageMarks, FileComments, RecognitionCompanion, NewerPlaceChip, SplitOffer, SearchBar, SpeechBar],
  scanRows: [RecogniseRow],
  MissingText: RecogniseButton,
};
