const light = {
  accent: '#C4704B',
  accentText: '#9C4F30',
  accentTint: '#F5E6DE',
  accentFill: '#A85A3A',
  onAccentFill: '#FFFFFF',
  background: '#FFFFFF',
  card: '#F9FAFB',
  text: '#111827',
  muted: '#5F6673',
  border: '#E5E7EB',
  /** The edge or track of a control, which must stand out more than a divider. */
  outline: '#9CA3AF',
  error: '#C81E1E',
  success: '#047857',
  warning: '#B45309',
  toast: '#111827',
  onToast: '#F9FAFB',
  knob: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Colours = typeof light;

const dark: Colours = {
  accent: '#D4885F',
  accentText: '#E8A07A',
  accentTint: '#3D2A1E',
  accentFill: '#D4885F',
  onAccentFill: '#111827',
  background: '#111827',
  card: '#1F2937',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  border: '#374151',
  outline: '#6B7280',
  error: '#F87171',
  success: '#34D399',
  warning: '#FBBF24',
  toast: '#1F1F1F',
  onToast: '#F9FAFB',
  knob: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** For a book without a cover: a hue of its own, the same in light and dark. */
export function coverColours(title: string): { paper: string; ink: string } {
  const hue = [...title].reduce((hash, character) => (hash * 31 + (character.codePointAt(0) ?? 0)) % 360, 0);
  return { paper: `hsl(${hue}, 40%, 80%)`, ink: `hsl(${hue}, 45%, 18%)` };
}
