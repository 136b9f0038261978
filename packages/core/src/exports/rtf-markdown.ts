import type { Token } from 'markdown-it';
import { summaryParser } from './markdown.ts';
import { BOLD, directionOf, escapeRtf, headingStyle, ITALIC, LINK, MONOSPACE, paragraph, sized } from './rtf-text.ts';

/** In twips, of which a point has 20. */
const INDENT = 400;
const TABLE_WIDTH = 8600;
const CELL_BORDERS = ['t', 'l', 'b', 'r'].map((side) => `\\clbrdr${side}\\brdrs\\brdrw10`).join('');

const SPANS: Record<string, string> = { strong: BOLD, em: ITALIC, s: '\\strike' };

function span(token: Token): string {
  const { type, tag, nesting, content } = token;
  if (type === 'link_open') {
    return `{\\field{\\*\\fldinst HYPERLINK "${escapeRtf(String(token.attrGet('href')))}"}{\\fldrslt${LINK} `;
  }
  if (type === 'link_close') return '}}';
  if (nesting !== 0) return nesting > 0 ? `{${SPANS[tag]} ` : '}';
  if (tag === 'br') return '\\line ';
  return type === 'code_inline' ? `{${MONOSPACE} ${escapeRtf(content)}}` : escapeRtf(content);
}

const ALIGNMENTS: Record<string, string> = {
  'text-align:left': '\\ql',
  'text-align:center': '\\qc',
  'text-align:right': '\\qr',
};

/** Each cell is its paragraph's commands and then its content. */
function tableRow(cells: string[], isFromRight: boolean): string {
  const edges = cells.map((_, at) => `${CELL_BORDERS}\\cellx${Math.round((TABLE_WIDTH * (at + 1)) / cells.length)}`);
  const contents = cells.map((cell) => `\\pard\\plain\\intbl${sized(24)}${cell}\\cell`);
  return `\\trowd\\trgaph100${isFromRight ? '\\rtlrow' : ''}${edges.join('')}${contents.join('')}\\row\n`;
}

export function markdownToRtf(markdown: string): string {
  const parts: string[] = [];
  /** The blocks that are open, outermost first. */
  const open: Token[] = [];
  let cells: string[] = [];
  let bullet = '';

  function write(style: string, content: string, direction = ''): void {
    const depth = open.filter(({ tag }) => tag === 'li' || tag === 'blockquote').length;
    const quoted = open.some(({ tag }) => tag === 'blockquote') ? ITALIC : '';
    const hanging = bullet && `\\fi-${INDENT}\\tx${depth * INDENT}`;
    parts.push(
      paragraph(
        `${direction && `${direction}\\ri${depth * INDENT}`}\\li${direction ? 0 : depth * INDENT}\\lin${depth * INDENT}${hanging}${quoted}${style}`,
        bullet + content,
      ),
    );
    bullet = '';
  }

  for (const token of summaryParser().parse(markdown, {})) {
    const { type, nesting, children, content } = token;
    const parent = open.at(-1)?.tag ?? '';
    if (nesting > 0) open.push(token);
    else if (nesting < 0) open.pop();

    if (type === 'inline') {
      const text = (children ?? []).map(span).join('');
      if (parent === 'th' || parent === 'td')
        cells.push(
          `${directionOf(content)}${ALIGNMENTS[String(open.at(-1)?.attrGet('style'))] ?? ''}${parent === 'th' ? BOLD : ''} ${text}`,
        );
      else write(/^h\d$/.test(parent) ? headingStyle(Number(parent[1])) : '', text, directionOf(content));
    } else if (type === 'list_item_open') {
      if (bullet) write('', '');
      bullet = `${parent === 'ol' ? numberIn(open.at(-2)) : '\\bullet'}\\tab `;
    } else if (type === 'list_item_close' && bullet) {
      write('', '');
    } else if (type === 'fence' || type === 'code_block') {
      write(MONOSPACE, escapeRtf(content.trimEnd()));
    } else if (type === 'hr') {
      write('\\brdrb\\brdrs\\brdrw10', ' ');
    } else if (type === 'tr_close') {
      parts.push(
        tableRow(
          cells,
          open.some((block) => block.tag === 'table' && block.attrGet('dir') === 'rtl'),
        ),
      );
      cells = [];
    } else if (type === 'table_close') {
      write('', ' ');
    }
  }
  return parts.join('');
}

/** Markdown counts on from a list's first number, whatever numbers follow it. */
function numberIn(list: Token | undefined): string {
  const number = Number(list?.attrGet('start') ?? 1);
  list?.attrSet('start', String(number + 1));
  return `${number}.`;
}
