import { channelsOf } from '@reader/pages';
import { quoteBesidePiece } from '../annotations/piece.ts';
import type { ExportContent, ExportedAnnotation, ExportedBook } from './content.ts';
import { drawingToRtf } from './rtf-drawing.ts';
import { markdownToRtf } from './rtf-markdown.ts';
import { pieceToRtf } from './rtf-piece.ts';
import {
  ASIDE,
  escapeRtf,
  FIXED_COLOURS,
  FONT_TABLE,
  headingStyle,
  ITALIC,
  paragraph,
  textParagraph,
} from './rtf-text.ts';

function colourTable(colours: string[]): string {
  const entries = colours.map(channelsOf).map(([red, green, blue]) => `\\red${red}\\green${green}\\blue${blue};`);
  return `{\\colortbl;${entries.join('')}}`;
}

function entry({ caption, annotation, sheet, piece }: ExportedAnnotation, colours: string[]): string {
  const stripe = `\\li200\\brdrl\\brdrs\\brdrw60\\brsp120\\brdrcf${colours.indexOf(annotation.color) + 1}`;
  return [
    textParagraph(`${stripe}\\sb240${ASIDE}`, caption),
    textParagraph(stripe + ITALIC, piece ? quoteBesidePiece(annotation) : annotation.quote),
    paragraph(stripe, piece ? pieceToRtf(piece, sheet) : drawingToRtf(annotation, sheet)),
    textParagraph(stripe, annotation.text),
  ].join('');
}

const section = ({ title, authors, annotations }: ExportedBook, colours: string[]): string =>
  textParagraph(headingStyle(2), title) +
  textParagraph(ASIDE, authors.join(', ')) +
  annotations.map((each) => entry(each, colours)).join('');

export function toRtf(content: ExportContent): string {
  const { title } = content;
  const books = 'books' in content ? content.books : [];
  const used = books.flatMap(({ annotations }) => annotations.map(({ annotation }) => annotation.color));
  const colours = [...new Set([...FIXED_COLOURS, ...used])];
  const body =
    'markdown' in content
      ? textParagraph(ASIDE, title) + markdownToRtf(content.markdown)
      : textParagraph(headingStyle(1), title) + books.map((book) => section(book, colours)).join('');
  const head = `\\rtf1\\ansi\\ansicpg1252\\deff0\\uc1${FONT_TABLE}${colourTable(colours)}{\\info{\\title ${escapeRtf(title)}}}`;
  return `{${head}\n${body}}\n`;
}
