import type { Tool } from '@/reader/plug-ins';
import * as strings from '@/ui/strings';
import { ContentsPanel } from './contents/contents-panel';
import { CropPanel, ThemePanel } from './display/display-panel';

export const readingTools: Tool[] = [
  { label: strings.reader.contents.title, icon: 'list-outline', onPress: ({ open }) => open(<ContentsPanel />) },
  { label: strings.reader.theme.title, icon: 'contrast-outline', onPress: ({ open }) => open(<ThemePanel />) },
  { label: strings.reader.crop.title, icon: 'crop-outline', onPress: ({ open }) => open(<CropPanel />) },
];
