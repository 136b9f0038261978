import { createContext, useContext } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { observable, useObservable } from '../observable';
import { type Colours, palettes, type Scheme } from './colours';

/** Gives a subtree its own palette, as the reader does to match the page. */
export const ColoursOverride = createContext<Colours | null>(null);

/** One subscription for the whole app, so that no two parts of a screen can disagree. */
const systemScheme = observable(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => systemScheme.set(colorScheme));

export const useScheme = (): Scheme => (useObservable(systemScheme) === 'dark' ? 'dark' : 'light');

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
