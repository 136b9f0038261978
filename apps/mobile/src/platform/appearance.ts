import { Appearance } from 'react-native';

/** Makes the system's own parts, such as keyboards and pickers, light or dark. Null leaves it to the system. */
export const setSystemParts = (scheme: 'light' | 'dark' | null): void =>
  Appearance.setColorScheme(scheme ?? 'unspecified');
