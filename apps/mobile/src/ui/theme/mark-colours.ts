/** Washed over the print: notes, stickers, scraps and the highlighter. */
export const highlightColours = { yellow: '#FEF08A', green: '#BBF7D0', pink: '#FBCFE8', blue: '#BFDBFE' } as const;

export const penColours = { black: '#111827', red: '#DC2626', blue: '#2563EB', green: '#15803D' } as const;

export type MarkColourName = keyof typeof highlightColours | keyof typeof penColours;
