import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formOf, readDetailsForm } from './details-form.ts';
import { extractedDetails, type FileDetails } from './extracted-metadata.ts';
import { safeFileName, titleFromFileName } from './file-names.ts';
import { formatByName, pictureExtension, signatureMismatch } from './file-type.ts';

const bytes = (text: string) => Uint8Array.from(text, (character) => character.charCodeAt(0));

describe('the type check', () => {
  it('takes .pdf and .djvu in any case', () => {
    expect(['A.PDF', 'Книга.DjVu', 'old.djv', 'a.pdf.exe', 'pdf'].map(formatByName)).toEqual([
      { format: 'pdf' },
      { format: 'djvu' },
      { unsupported: 'djv-extension' },
      { unsupported: 'wrong-extension' },
      { unsupported: 'wrong-extension' },
    ]);
  });

  it.each([
    ['pdf', '%PDF-1.7', null],
    ['pdf', `${' '.repeat(1020)}%PDF`, null],
    ['pdf', `${' '.repeat(1021)}%PDF`, 'not-pdf'],
    ['pdf', '<!DOCTYPE html><p>Sign in', 'web-page'],
    ['pdf', 'AT&TFORM', 'really-djvu'],
    ['djvu', 'AT&TFORM....%PDF', null],
    ['djvu', '%PDF-1.4', 'really-pdf'],
    ['djvu', 'PK\x03\x04', 'not-djvu'],
    ['djvu', '', 'empty'],
  ] as const)('checks the first bytes of a %s (%#)', (format, head, cause) => {
    expect(signatureMismatch(format, bytes(head))).toBe(cause);
  });

  it('knows a picture for a cover', () => {
    const heads = ['\xff\xd8\xff\xe0', '\x89PNG\r\n', 'RIFF1234WEBP', '<svg>'];
    expect(heads.map((head) => pictureExtension(bytes(head)))).toEqual(['.jpg', '.png', '.webp', null]);
  });
});

describe('file names', () => {
  it.each([
    ['linear_algebra-done-right (1).pdf', 'Linear algebra done right'],
    ['Navier-Stokes flow, vol. 2.djvu', 'Navier-Stokes flow, vol. 2'],
    ['2101.00027v2.pdf', '2101.00027v2'],
    ['теория%20поля.djvu', 'Теория поля'],
    ['iOS.Internals.PDF', 'iOS Internals'],
    ['%D0%A2%D0%B5%D0%BE%D1%80%D0%B8%D1%8F%20%D0%BF%D0%BE%D0%BB%D1%8F.djvu', 'Теория поля'],
    ['Caf%25C3%25A9%2520maths.pdf', 'Café maths'],
    ['100% proof %E9.pdf', '100% proof %E9'],
    ['Linear+Algebra+Done+Right.pdf', 'Linear Algebra Done Right'],
    ['C+++Primer.pdf', 'C++ Primer'],
    ['Effective_C++.pdf', 'Effective C++'],
    ['Kolmogorov_A.N._Probability.djvu', 'Kolmogorov A.N. Probability'],
    ['Ландау.Л.Д.Механика.djvu', 'Ландау Л.Д.Механика'],
    ['Learning-Node.js.pdf', 'Learning Node.js'],
    ['Learning.Node.js.pdf', 'Learning Node.js'],
    ['___.pdf', '___.pdf'],
  ])('tidies %s', (fileName, title) => {
    expect(titleFromFileName(fileName)).toBe(title);
  });

  it.each([20, 400])('keeps two volumes apart after %i words of title', (count) => {
    const [first, second] = [1, 2].map((volume) => safeFileName(`${'Курс '.repeat(count)}том ${volume}.djvu`));
    expect(first).toMatch(/^Курс Курс .*том 1\.djvu$/);
    expect(second).toMatch(/том 2\.djvu$/);
    expect(first!.includes('…')).toBe(count > 20);
  });

  it('makes any name safe to write, and keeps its extension', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (stem) => {
        const name = safeFileName(`../${stem}.pdf`);
        expect(name).toMatch(/^[^./\\][^/\\\0]*\.pdf$/);
        expect(new TextEncoder().encode(name).length).toBeLessThan(256);
      }),
    );
  });
});

describe('extracted metadata', () => {
  const nothing = {
    titles: [],
    authors: [],
    subjects: [],
    sequence: null,
    publisher: null,
    year: null,
    isbn: null,
    language: null,
  };
  const extracted = (found: Partial<FileDetails>) => extractedDetails({ ...nothing, ...found }, 'my_book.pdf');

  it.each([
    '',
    ' - ',
    'Untitled-1',
    'Microsoft Word - draft',
    'main.dvi',
    'Adobe Photoshop PDF',
    'Microsoft Word Document',
    'Scanned with CamScanner',
    'ARRAY(0x2c7cf020)',
    '[object Object]',
    'Eulerâ€™s gem',
    'þÿBook',
    'C:\\scans\\a',
    'Th\uFFFDorie',
    'ÐšÐ½Ð¸Ð³Ð°',
    'Âûñøàÿ ìàòåìàòèêà',
  ])('takes the file name over the title %j', (title) => expect(extracted({ titles: [title] }).title).toBe('My book'));

  it.each([
    '1984',
    'Learning Node.js',
    'Document Engineering',
    'Adobe Photoshop for Scientists',
    'Microsoft Excel',
    'SÃO PAULO',
    '« Âge d’or »',
    'Þættir úr sögu stærðfræðinnar',
    '解析概論',
    'Ñandú',
  ])('keeps the title %s', (title) => expect(extracted({ titles: ['untitled', title] }).title).toBe(title));

  it.each([
    ['Петрова, А. Б.; Müller, J.', ['Петрова, А. Б.', 'Müller, J.']],
    ['Knuth, Donald E.', ['Knuth, Donald E.']],
    ['van der Waerden, B. L.', ['van der Waerden, B. L.']],
    ['Ada King, R. L. Moore, and Emmy Noether', ['Ada King', 'R. L. Moore', 'Emmy Noether']],
    ['Administrator', []],
  ])('reads the authors in %s', (text, authors) => {
    expect(extracted({ authors: [text] }).authors).toEqual(authors);
  });

  it.each([
    ['SchrÃ¶dinger operators', 'Schrödinger operators'],
    [Buffer.from('Теория поля').toString('latin1'), 'Теория поля'],
    ['Fields &amp; waves', 'Fields & waves'],
  ])('decodes the twice encoded %s', (title, expected) => expect(extracted({ titles: [title] }).title).toBe(expected));

  it.each(['2001.01v1', 'arXiv-2001.01v1', 'fulltext', 'download (2)', '9f86d081884c7d65', 'scan0001'])(
    'looks elsewhere for the title of %s.pdf',
    (name) => {
      expect(extractedDetails(nothing, `${name}.pdf`, ['On sums']).title).toBe('On sums');
      expect(extractedDetails({ ...nothing, titles: ['Own'] }, `${name}.pdf`, ['On sums']).title).toBe('Own');
      expect(extractedDetails(nothing, `${name}.pdf`, ['']).title).toBe(titleFromFileName(`${name}.pdf`));
      expect(extractedDetails(nothing, `${name}_topology.pdf`, ['On sums']).title).toContain('topology');
    },
  );

  it('takes keywords as subjects, but no abstract', () => {
    const abstract =
      'In this book we show, with many examples, that every bounded sequence has a subsequence which converges';
    expect(extracted({ subjects: ['Optics, waves,optics', abstract] }).subjects).toEqual(['Optics', 'waves']);
  });
});

describe('the metadata form', () => {
  it('gives only the fields that were edited', () => {
    expect(
      readDetailsForm({ authors: 'Knuth, D.; ;Graham ', year: '', sequenceNo: '2,5', isbn: 'ISBN 0-8044-2957-x' }),
    ).toEqual({
      changes: { authors: ['Knuth, D.', 'Graham'], year: null, sequenceNo: 2.5, isbn: 'ISBN 0-8044-2957-x' },
      problems: {},
    });
  });

  it('names the problem of each field', () => {
    expect(
      readDetailsForm({ title: ' ', year: '87', sequenceNo: 'ii', isbn: '123', publisher: 'x'.repeat(501) }).problems,
    ).toEqual({
      title: 'required',
      year: 'not-a-year',
      sequenceNo: 'not-a-number',
      isbn: 'not-an-isbn',
      publisher: 'too-long',
    });
  });

  it('reads back what it shows', () => {
    const details = {
      title: 'T',
      authors: ['A, B', 'C'],
      subjects: [],
      sequence: 'S',
      sequenceNo: 0,
      publisher: null,
      year: 1987,
      isbn: null,
      language: 'ru',
    };
    expect(readDetailsForm(formOf(details)).changes).toEqual(details);
  });
});
