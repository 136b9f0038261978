import { strokePath } from '@reader/pages';
import { quoteBesidePiece } from '../annotations/piece.ts';
import { escapeHtml } from '../text.ts';
import type { ExportContent, ExportedAnnotation, ExportedBook } from './content.ts';
import { isRightToLeft } from './direction.ts';
import { summaryParser } from './markdown.ts';
import { drawingPicture, pieceSize } from './picture.ts';

const STYLE = `
@page { margin: 18mm }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { max-width: 42em; margin: 0 auto; padding: 24px 16px; background: #fff; color: #111827;
  font: 12pt/1.5 Georgia, 'Times New Roman', serif; overflow-wrap: break-word }
@media print { body { max-width: none; padding: 0 } }
h1, h2, h3, h4, h5, h6 { margin: 1.2em 0 0.4em; line-height: 1.25; break-after: avoid }
h1:first-child { margin-top: 0 }
a { color: #9c4f30 }
blockquote { margin: 0.8em 0; padding-inline-start: 12px; border-inline-start: 4px solid #c4704b; font-style: italic }
pre { padding: 10px; background: #f3f4f6; white-space: pre-wrap }
code { font-size: 0.9em }
table { border-collapse: collapse }
th, td { padding: 4px 10px; border: 1px solid #9ca3af }
.aside { margin: 0; color: #5f6673; font: 9.5pt/1.5 system-ui, sans-serif; break-after: avoid }
article { margin: 14px 0; padding-inline-start: 12px; border-inline-start: 4px solid; break-inside: avoid }
article p, article blockquote { margin: 4px 0; padding: 0; border: 0; white-space: pre-wrap }
svg, img { display: block; max-width: 100%; height: auto; margin: 6px 0 }
`;

const tagged = (tag: string, text: string | null, attributes = 'dir="auto"'): string =>
  text ? `<${tag} ${attributes}>${escapeHtml(text)}</${tag}>` : '';

const aside = (text: string): string => tagged('p', text, 'class="aside" dir="auto"');

function drawing({ caption, annotation: { strokes, color }, sheet }: ExportedAnnotation): string {
  if (strokes.length === 0) return '';
  const { ground, box, size } = drawingPicture(strokes, sheet);
  const view = [box.x, box.y, box.w, box.h].map((length) => length.toFixed(2)).join(' ');
  const paths = strokes.map((stroke) => `<path d="${strokePath(stroke, ground)}"/>`).join('');
  const looks = `viewBox="${view}" fill="${escapeHtml(color)}" style="width: ${size.width.toFixed(1)}pt"`;
  return `<svg role="img" aria-label="${escapeHtml(caption)}" ${looks}>${paths}</svg>`;
}

function article(entry: ExportedAnnotation): string {
  const { annotation, piece, caption, sheet } = entry;
  const { quote, text, color } = annotation;
  const shown = piece
    ? tagged('blockquote', quoteBesidePiece(annotation)) +
      `<img alt="${escapeHtml(quote ?? caption)}" style="width: ${pieceSize(piece.rect, sheet).width.toFixed(1)}pt" src="data:image/jpeg;base64,${escapeHtml(piece.base64)}">`
    : tagged('blockquote', quote) + drawing(entry);
  const parts = aside(caption) + shown + tagged('p', text);
  return `<article${isRightToLeft(quote ?? text ?? '') ? ' dir="rtl"' : ''} style="border-color: ${escapeHtml(color)}">${parts}</article>\n`;
}

const section = ({ title, authors, annotations }: ExportedBook): string =>
  `${tagged('h2', title)}${aside(authors.join(', '))}\n${annotations.map(article).join('')}`;

/** One file that needs nothing else. It is also what a PDF is printed from. */
export function toHtml(content: ExportContent): string {
  const body =
    'markdown' in content
      ? aside(content.title) + summaryParser().render(content.markdown)
      : tagged('h1', content.title) + content.books.map(section).join('');
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<title>${escapeHtml(content.title)}</title>
<style>${STYLE}</style>
</head>
<body>
${body}</body>
</html>
`;
}
