import type { PdfPlatform } from './platform.ts';

/** As pdf.js holds a font for drawing. */
interface LoadedFont {
  missingFile?: boolean;
  /** The family that the file names, or the standard one that it stands for. */
  loadedName: string;
  fallbackName: string;
  bold?: boolean;
  black?: boolean;
  italic?: boolean;
}

/** These have the widths of Courier, Arial and Times, in Latin, Greek, Cyrillic and Hebrew. */
const FAMILIES = [
  { family: 'Cousine', generic: 'monospace', names: /cour|mono(?!type)|consol|typewriter/i },
  { family: 'Arimo', generic: 'sans-serif', names: /arial|helv|sans|gothic|verdana|tahoma|calibri|segoe|trebuchet/i },
  { family: 'Tinos', generic: 'serif', names: /times|serif|georgia|garamond|cambria|palatino|book|minion|century/i },
] as const;

/** Files name their fonts more reliably than they set their flags. */
const familyOf = ({ loadedName, fallbackName }: LoadedFont): (typeof FAMILIES)[number] =>
  FAMILIES.find(({ names }) => names.test(loadedName)) ??
  FAMILIES.find(({ generic }) => generic === fallbackName) ??
  FAMILIES[1];

/** pdf.js's own stand-ins for text lack letters. Denied them, it draws by Unicode, in the family that it is told. */
export const isStockTextFont = (file: string): boolean => /^(Liberation|Foxit(Serif|Fixed))/.test(file);

/** A font stays loaded for as long as the worker lives. */
const faces = new Map<string, Promise<unknown>>();

/** Gives one of a page's objects a bundled font, if it is a font that the file lacks. */
export async function substituteFont(object: object | null, platform: PdfPlatform): Promise<void> {
  const font = object as LoadedFont | null;
  if (!font?.missingFile) return;
  const { family, generic } = familyOf(font);
  const isBold = font.bold || font.black;
  const face = `${family}_${isBold ? '700Bold' : '400Regular'}${font.italic ? '_Italic' : ''}`;
  if (!faces.has(face)) {
    const descriptors = { weight: isBold ? '700' : '400', style: font.italic ? 'italic' : 'normal' };
    const adding = platform.readData(`${face}.ttf`).then((bytes) => platform.addFont(face, bytes, descriptors));
    adding.catch(() => faces.delete(face));
    faces.set(face, adding);
  }
  await faces.get(face);
  // Other scripts come from the device.
  const value = { css: `"${face}", ${generic}` };
  Object.defineProperty(font, 'systemFontInfo', { value, configurable: true });
}
