import type { ReactElement } from 'react';
import type { IconName } from '@/ui';
import type { Reading, Selection } from './reading';

export interface Tool {
  label: string;
  icon: IconName;
  onPress(reading: Reading): void;
}

export interface SelectionAction {
  label: string;
  icon: IconName | ReactElement;
  /** Works on a bare place too, where the page has no text. */
  withoutText?: boolean;
  /** Offline it is faded, and a tap only says so. */
  needsNetwork?: boolean;
  /** The selection stays until the action clears it. */
  onPress(selection: Selection, reading: Reading): void;
}
