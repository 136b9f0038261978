import createParser, { type MarkdownIt } from 'markdown-it';
import { isWebAddress } from '../api/web-addresses.ts';

let parser: MarkdownIt | undefined;

/** For the preview and every export. HTML stays text, links go only to the web, and no picture is ever fetched. */
export function summaryParser(): MarkdownIt {
  if (!parser) {
    parser = createParser({ html: false, breaks: true }).disable('image');
    parser.validateLink = isWebAddress;
  }
  return parser;
}

const literal = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<&~|]|^[#>+-]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');

/** Puts a quotation into Markdown as a block of its own, at `at` or else at the end. Its text stays as it is. */
export function withQuote(markdown: string, quote: string, source: string, at = markdown.length): string {
  const [before, after] = [markdown.slice(0, at).trimEnd(), markdown.slice(at).trimStart()];
  return `${before && `${before}\n\n`}> ${literal(`${quote} (${source})`)}\n\n${after}`;
}
