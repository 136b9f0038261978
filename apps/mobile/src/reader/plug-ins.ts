import { type ComponentType, createContext, type ReactElement, useContext } from 'react';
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

/** What the features add to the reader. The shell lists them, so that no feature imports another. */
export interface PlugIns {
  tools: Tool[];
  selectionActions: SelectionAction[];
  /** Mounted for as long as a book is open. Whatever they draw is stacked above the bottom bar, in this order. */
  companions: ComponentType[];
  /** Rows among a scan's display settings. */
  scanRows: ComponentType[];
  /** Shown where text is missed. Given a page, it shows only if that page has none. */
  MissingText?: ComponentType<{ page?: number }>;
}

export const PlugInsContext = createContext<PlugIns>({ tools: [], selectionActions: [], companions: [], scanRows: [] });

export const usePlugIns = (): PlugIns => useContext(PlugInsContext);
