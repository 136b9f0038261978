import type { ReactElement } from 'react';
import { observable, useObservable } from './observable';

/** A control that must be at hand on every screen and panel for a while, such as the pause for reading aloud. */
export const barExtra = observable<ReactElement | null>(null);

export const BarExtra = (): ReactElement | null => useObservable(barExtra);
