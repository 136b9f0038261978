import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { StorageError } from '../errors.ts';
import { decodeSegment } from '../http/http.ts';
import type { RemoteEntry } from '../remote.ts';

export const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/></prop></propfind>';

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  // Without this, numeric references such as &#39; stay as they are.
  htmlEntities: true,
  isArray: (name) => name === 'response' || name === 'propstat',
});

/** The parser gives an empty element as an empty string. */
const element = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess((value) => (value === '' ? {} : value), z.object(shape).partial());
const propSchema = element({ resourcetype: element({ collection: z.unknown() }), getcontentlength: z.string() });
const multistatusSchema = z.object({
  multistatus: z.object({
    response: z.array(z.object({ href: z.string(), propstat: z.array(z.object({ prop: propSchema })).default([]) })),
  }),
});

function parseResponses(xml: string): z.infer<typeof multistatusSchema>['multistatus']['response'] {
  try {
    return multistatusSchema.parse(parser.parse(xml)).multistatus.response;
  } catch (error) {
    throw new StorageError('bad-reply', String(error));
  }
}

/** The members of a folder, from its answer to a PROPFIND of depth 1. */
export function parseMembers(xml: string): Omit<RemoteEntry, 'path'>[] {
  const found = parseResponses(xml).map(({ href, propstat }) => ({
    segments: href
      .replace(/^https?:\/\/[^/]*/i, '')
      .split('/')
      .filter(Boolean),
    props: propstat.map(({ prop }) => prop),
  }));
  // The folder lists itself too. Behind a proxy its address may not be the one we asked for, but it is the shortest.
  const ownDepth = found.reduce((least, { segments }) => Math.min(least, segments.length), Infinity);
  return found.flatMap(({ segments, props }) => {
    const name = segments.length > ownDepth && decodeSegment(segments.at(-1)!);
    if (!name) return [];
    const isFolder = props.some(({ resourcetype }) => resourcetype?.collection !== undefined);
    const length = props.find(({ getcontentlength }) => /^\d+$/.test(getcontentlength ?? ''))?.getcontentlength;
    return { name, kind: isFolder ? 'folder' : 'file', size: isFolder || !length ? null : Number(length) };
  });
}
