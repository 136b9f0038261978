import { XMLParser } from 'fast-xml-parser';
import type { FileMetadata } from '../../protocol/index.ts';

/** A file's own keys (PDF's Info, DjVu's metadata annotation), in lower case. */
export type Fields = ReadonlyMap<string, string>;

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
});

function textsOf(node: unknown): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(textsOf);
  return Object.entries(node ?? {}).flatMap(([name, child]) =>
    /^(#text|rdf:(Alt|Seq|Bag|li))$/.test(name) ? textsOf(child) : [],
  );
}

/** XMP writes a property as an attribute or an element of a description, and a list as `rdf:li` elements. */
function xmpProperties(xmp: string | null): Map<string, string[]> {
  const properties = new Map<string, string[]>();
  function visit(node: unknown, parent: string): void {
    if (Array.isArray(node)) return node.forEach((item) => visit(item, parent));
    if (typeof node !== 'object' || node === null) return;
    for (const [name, child] of Object.entries(node)) {
      if (parent === 'rdf:Description') properties.set(name, textsOf(child));
      else visit(child, name);
    }
  }
  try {
    if (xmp) visit(xml.parse(xmp), '');
  } catch {
    // Malformed XMP leaves the file's other metadata.
  }
  return properties;
}

export function fileMetadata(fields: Fields, xmp: string | null): FileMetadata {
  const properties = xmpProperties(xmp);
  const values = (name: string): string[] =>
    (name.includes(':') ? (properties.get(name) ?? []) : [fields.get(name) ?? ''])
      .map((value) => value.trim())
      .filter(Boolean);
  const all = (...names: string[]): string[] => [...new Set(names.flatMap(values))];
  const best = (...names: string[]): string[] => names.map(values).find((found) => found.length > 0) ?? [];
  const year = /(?<!\d)[12]\d{3}/.exec(best('year', 'prism:publicationDate', 'dc:date')[0] ?? '');
  const identifiers = all('dc:identifier').filter((identifier) => /isbn/i.test(identifier));
  return {
    titles: all('dc:title', 'title', 'booktitle'),
    authors: best('dc:creator', 'author', 'editor'),
    subjects: best('dc:subject', 'subject', 'keywords'),
    sequence: best('series', 'prism:seriesTitle')[0] ?? null,
    publisher: best('dc:publisher', 'publisher')[0] ?? null,
    year: year && Number(year[0]),
    isbn: [...all('prism:isbn', 'isbn'), ...identifiers][0]?.replace(/^.*isbn\W*/i, '') ?? null,
    language: best('dc:language', 'language').find((tag) => !tag.startsWith('x-')) ?? null,
  };
}
