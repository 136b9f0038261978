import createParser, { type MarkdownIt, type Token } from 'markdown-it';
import { isWebAddress } from '../api/web-addresses.ts';
import { isRightToLeft } from './direction.ts';

let parser: MarkdownIt | undefined;

/** A block takes the direction of its first text. `dir` is set only where that differs from the block around it. */
function markDirections(tokens: Token[]): void {
  const open: { token: Token; direction?: string }[] = [];
  for (const token of tokens) {
    if (token.nesting > 0) open.push({ token });
    else if (token.nesting < 0) open.pop();
    else if (token.type === 'inline' && /\p{L}/u.test(token.content)) {
      const direction = isRightToLeft(token.content) ? 'rtl' : 'ltr';
      for (const [depth, block] of open.entries()) {
        if (block.direction) continue;
        block.direction = direction;
        if (direction !== (open[depth - 1]?.direction ?? 'ltr')) block.token.attrSet('dir', direction);
      }
    }
  }
}

/** For the preview and every export. HTML stays text, links go only to the web, and no picture is ever fetched. */
export function summaryParser(): MarkdownIt {
  if (!parser) {
    parser = createParser({ html: false, breaks: true }).disable('image');
    parser.validateLink = isWebAddress;
    parser.core.ruler.push('direction', ({ tokens }) => markDirections(tokens));
  }
  return parser;
}

const literal = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<&~|]|^[#>+-]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');

/** The end of the list, table, quotation or code block that holds `at`, or else of its line. */
function endOfBlock(markdown: string, at: number): number {
  const lines = markdown.split('\n');
  const line = markdown.slice(0, at).split('\n').length - 1;
  const blocks = summaryParser()
    .parse(markdown, {})
    .flatMap(({ type, level, map }) => (level === 0 && type !== 'paragraph_open' && map ? [map] : []));
  const end = blocks.find(([first, last]) => first <= line && line < last)?.[1] ?? line + 1;
  return lines.slice(0, end).join('\n').length;
}

/** A code block that is still open would swallow whatever follows it. */
function closed(markdown: string): string {
  const last = summaryParser().parse(`${markdown}\n\n.`, {}).at(-1);
  return last?.type === 'fence' ? `${markdown}\n${last.markup}` : markdown;
}

/** Puts a quotation into Markdown as a block of its own, after the block at `at`. Its text stays as it is. */
export function withQuote(markdown: string, quote: string, source: string, at = markdown.length): string {
  const end = endOfBlock(markdown, at);
  const [before, after] = [closed(markdown.slice(0, end).trimEnd()), markdown.slice(end).replace(/^\s*\n/, '')];
  return `${before && `${before}\n\n`}> ${literal(`${quote} (${source})`)}\n\n${after}`;
}
