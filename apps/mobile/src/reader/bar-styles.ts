import { radii, shadows, themedStyles } from '@/ui';

/** What the reader's bars, and the cards that float above them, have in common. */
export const useBarStyles = themedStyles((colours) => ({
  top: {
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.background,
    boxShadow: shadows.bar,
  },
  bottom: { borderTopWidth: 1, borderColor: colours.border, backgroundColor: colours.background },
  floating: {
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radii.card,
    backgroundColor: colours.card,
    boxShadow: shadows.toast,
  },
  pill: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', borderRadius: radii.round },
}));
