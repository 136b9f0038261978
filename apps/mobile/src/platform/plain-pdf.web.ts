export const PlainPdf = null;
