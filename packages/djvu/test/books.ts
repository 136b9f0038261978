// Small books that hold between them every kind of chunk.
import { chunksAtStart } from '../src/container/chunks.ts';
import { bzz, djvused, run } from './djvulibre.ts';
import {
  bundle,
  chunk,
  faxMask,
  info,
  jpegLayer,
  layersIn,
  mask,
  paletteFile,
  photoFile,
  reduced,
  singleSheet,
  waveletLayer,
} from './files.ts';
import { blob, Jb2Writer, RECORD } from './jb2-writer.ts';
import { lettering, waves } from './pictures.ts';

export const SIZE = { width: 203, height: 151 };

/** Uses every kind of JB2 record. When `chained`, the same shared shapes come through three dictionaries. */
export function dictionaryBook({ chained = false, version = 26 } = {}): Buffer {
  const dictionaries = [new Jb2Writer().comment('first')];
  const next = (): Jb2Writer => {
    if (chained) dictionaries.push(new Jb2Writer(undefined, dictionaries.at(-1)!.library));
    return dictionaries.at(-1)!;
  };
  for (let i = 0; i < 4; i++) dictionaries[0]!.shape(RECORD.newForLibrary, blob(i, 20 + 17 * i, 25 + i, i));
  next()
    .shape(RECORD.refinedForLibrary, blob(1, 38, 24, 2), 1)
    .resetNumbers()
    .shape(RECORD.newForLibrary, blob(5, 9, 40, 1));
  const { library } = next().shape(RECORD.refinedForLibrary, blob(3, 70, 29), 3);

  // DjVuLibre loses its place after this one anywhere but in a dictionary.
  const types = Object.values(RECORD).filter((type) => type !== RECORD.refinedForLibrary);
  const page = new Jb2Writer(SIZE, library).picture(blob(9, 130, 30, 3), 100, 40);
  for (let i = 0; i < 24; i++) {
    page.copy(i % page.library.length);
    page.shape(types[i % types.length]!, blob(i % 5, 12 + ((i * 13) % 50), 15 + (i % 7), i % 4), i % 7);
    if (i === 10) page.resetNumbers().comment('half way');
  }
  const shared = dictionaries.map((dictionary, i) => ({
    id: `shapes${i}`,
    role: 'shared' as const,
    chunks: [...(i > 0 ? [chunk('INCL', `shapes${i - 1}`)] : []), chunk('Djbz', dictionary.finish())],
  }));
  const chunks = [info(SIZE, { version }), chunk('INCL', shared.at(-1)!.id), chunk('Sjbz', page.finish())];
  return bundle([...shared, { id: 'page', chunks }]);
}

export const compoundSheet = (size = SIZE, options: Parameters<typeof info>[1] = {}): Buffer =>
  singleSheet(
    info(size, options),
    mask(size),
    ...waveletLayer('FG44', reduced(size, 12), (x, y, channel) => waves(5 * x, 5 * y, channel) / 2),
    ...waveletLayer('BG44', reduced(size, 3), waves),
  );

export const TWO_LINES = `(page 0 0 203 151
  (line 10 120 150 140 (word 10 120 60 140 "Größe") (word 70 120 150 140 "матрицы"))
  (line 10 90 100 110 (word 10 90 100 110 "second")))`;

export function annotatedBook(): Buffer {
  const sheet = [info(SIZE), mask(SIZE, '-lossy')];
  const plain = bundle(['a', 'b', 'c'].map((id) => ({ id, chunks: sheet })));
  return djvused(
    plain,
    `set-outline\n(bookmarks ("One" "#1" ("Two" "#b")) ("Web" "https://example.org/"))\n.
     create-shared-ant; set-meta\nTitle "Algebra"\n.
     select 2; set-page-title "ii"; set-txt\n${TWO_LINES}\n.
     set-ant\n(maparea "#+1" "" (rect 10 10 50 20))\n.`,
  );
}

/** Uncompressed, so that a changed byte reaches the parsers. */
function plainTextSheet(): Buffer {
  const withText = djvused(singleSheet(info(SIZE)), `select 1; set-txt\n${TWO_LINES}\n.`);
  const text = run('bzz -d in out', { in: chunksAtStart(withText.subarray(4)).at(-1)!.data });
  const notes = '(metadata (title "A\\303\\251")) (maparea (url "#1" "") "\\"" (poly 1 2 30 4 5 60)) (xmp "<x/>")';
  return singleSheet(info(SIZE, { turns: 1 }), chunk('ANTa', notes), chunk('ANTz', bzz(notes)), chunk('TXTa', text));
}

export const everyKindOfBook = (): Buffer[] => [
  dictionaryBook({ chained: true }),
  annotatedBook(),
  plainTextSheet(),
  compoundSheet(SIZE, { turns: 3, gamma: 1.8 }),
  paletteFile(SIZE),
  photoFile({ width: 70, height: 45 }, '-crcbhalf -slice 74+13+10'),
  singleSheet(info(SIZE), faxMask(SIZE, lettering, { stripeRows: 100 }), jpegLayer('BGjp', reduced(SIZE, 6), waves)),
  singleSheet(info(SIZE), ...layersIn(photoFile(reduced(SIZE, 4), '-slice 90', waves, 1))),
];
