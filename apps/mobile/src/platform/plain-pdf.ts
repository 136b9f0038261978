import type { ComponentType } from 'react';
import Pdf, { type PdfProps } from 'react-native-pdf';

/** The system's own PDF view. Null where there is none. */
export const PlainPdf: ComponentType<PdfProps> | null = Pdf;
