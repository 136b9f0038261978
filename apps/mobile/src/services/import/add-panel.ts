import { observable } from '@/ui';

export const addPanelOpen = observable(false);

export const openAddPanel = (): void => addPanelOpen.set(true);
