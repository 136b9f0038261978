import { drawTool } from '@/features/annotations/drawing/drawing-mode';
import { listenTool } from '@/features/speech/speech-bar';
import { summaryTool } from '@/features/summary/reader-actions';
import * as strings from '@/ui/strings';
import type { Tool } from './action';
import { ContentsSheet } from './contents/contents-sheet';
import { CropSheet, ThemeSheet } from './display/display-sheet';

/** The bottom bar. Six fit across the narrowest phone. */
export const tools: Tool[] = [
  { label: strings.reader.contents.title, icon: 'list-outline', onPress: ({ open }) => open(<ContentsSheet />) },
  { label: strings.reader.theme.title, icon: 'contrast-outline', onPress: ({ open }) => open(<ThemeSheet />) },
  { label: strings.reader.crop.title, icon: 'crop-outline', onPress: ({ open }) => open(<CropSheet />) },
  drawTool,
  listenTool,
  summaryTool,
];
