import { expect, it } from 'vitest';
import { fileMetadata } from './metadata.ts';

const xmp = (descriptions: string) => `<?xpacket begin=""?><x:xmpmeta><rdf:RDF>${descriptions}</rdf:RDF></x:xmpmeta>`;
const fields = new Map(Object.entries({ title: 'draft.dvi', author: 'admin', year: 'c. 1962', series: 'Lectures' }));

it('puts XMP before the file’s own keys', () => {
  const found = fileMetadata(
    fields,
    xmp(`<rdf:Description prism:isbn="978-3-16-148410-0">
        <dc:title><rdf:Alt><rdf:li xml:lang="x-default">Rings &amp; Fields&#x21;</rdf:li></rdf:Alt></dc:title>
      </rdf:Description>
      <rdf:Description><dc:creator><rdf:Seq><rdf:li>Noether</rdf:li><rdf:li>Artin</rdf:li></rdf:Seq></dc:creator></rdf:Description>`),
  );
  expect(found).toMatchObject({
    titles: ['Rings & Fields!', 'draft.dvi'],
    authors: ['Noether', 'Artin'],
    isbn: '978-3-16-148410-0',
    year: 1962,
    sequence: 'Lectures',
  });
});

it('keeps the file’s own keys when its XMP is broken', () => {
  expect(fileMetadata(fields, '<rdf:RDF><!-- <a b="')).toMatchObject({ titles: ['draft.dvi'], authors: ['admin'] });
});
