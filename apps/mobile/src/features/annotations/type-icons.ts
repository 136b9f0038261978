import type { AnnotationType } from '@reader/core';
import type { IconName } from '@/ui';

export const typeIcons: Record<AnnotationType, IconName> = {
  note: 'chatbox-ellipses-outline',
  sticker: 'pricetag-outline',
  scrap: 'color-fill-outline',
  drawing: 'brush-outline',
};
