import type { ComponentType } from 'react';
import { PageMarks } from '@/features/annotations/page-marks';
import { RecognitionCompanion } from '@/features/recognition/recognition-companion';
import { SpeechBar } from '@/features/speech/speech-bar';
import { ReturnChip } from './chrome/return-chip';
import { SplitOffer } from './display/split-offer';
import { SearchBar } from './search/search-bar';

/** Mounted for as long as a book is open. Whatever they draw is stacked above the bottom bar, in this order. */
export const companions: ComponentType[] = [
  PageMarks,
  RecognitionCompanion,
  ReturnChip,
  SplitOffer,
  SearchBar,
  SpeechBar,
];
