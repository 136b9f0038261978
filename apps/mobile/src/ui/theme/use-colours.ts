import { createContext, useContext } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { observable, useObservable } from '../observable';
import { type Colours, palettes, type Scheme } from './colours';

/** Gives a subtree its own palette, as the reader does to match the page. */
export const ColoursOverride = createContext<Colours | null>(null);

/** One subscription for the whole app, so that no two parts of a screen can disagree. */
const systemScheme = observable(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => systemScheme.set(colorScheme));

/** Appearance, in Settings. Null follows the system. */
export const chosenScheme = observable<Scheme | null>(null);

/** True while a book is open on a dark page, so that no screen opened from it dazzles. */
export const isPageDark = observable(false);

export function useChosenScheme(): Scheme {
  const system = useObservable(systemScheme) === 'dark' ? 'dark' : 'light';
  return useObservable(chosenScheme) ?? system;
}

export function useScheme(): Scheme {
  const chosen = useChosenScheme();
  return useObservable(isPageDark) ? 'dark' : chosen;
}

export function useColours(): Colours {
  const scheme = useScheme();
  return useContext(ColoursOverride) ?? palettes[scheme];
}

/** Makes a hook that gives these styles in the current palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(define: (colours: Colours) => T): () => T {
  const made = new WeakMap<Colours, T>();
  return function useStyles() {
    const colours = useColours();
    const styles = made.get(colours) ?? StyleSheet.create(define(colours));
    made.set(colours, styles);
    return styles;
  };
}
