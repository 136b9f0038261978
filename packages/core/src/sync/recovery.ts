import { timeOf } from '../records/parts.ts';
import { newStamp } from '../records/stamp.ts';
import type { Synced } from './synced.ts';

/** What the reader typed into a live note or summary. */
function writtenText({ type, record }: Synced): string {
  if (record.deleted) return '';
  return type === 'summary' ? record.markdown : type === 'annotation' ? (record.text ?? '') : '';
}

/** FNV-1a. */
function checksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return (hash >>> 0).toString(36);
}

export const textChecksum = (item: Synced): string => checksum(writtenText(item));

/** Keeps a note or summary that is about to go. Its id follows from it, so two devices that do so keep it once. */
export function recoveredFrom(item: Synced): Synced | null {
  const text = writtenText(item);
  if (item.type !== 'annotation' && (item.type !== 'summary' || text.trim() === '')) return null;
  const { id, bookId } = item.record;
  const time = timeOf(item.record, item.type === 'summary' ? 'markdown' : 'text');
  const stamp = newStamp(`${item.type}:${id}:${checksum(time + text)}`, time);
  const record = { ...stamp, bookId, from: item.type, text, writtenAt: stamp.updatedAt };
  return { type: 'recoveredText', record: item.type === 'summary' ? record : { ...record, annotation: item.record } };
}

/** Keeps the text of a version, unless `kept` has it or it is the one whose checksum both sides knew. */
export function lostText(version: Synced, kept: Synced, knownChecksum: string | null | undefined): Synced | null {
  const text = writtenText(version);
  const isLost = text.trim() !== '' && text !== writtenText(kept) && checksum(text) !== knownChecksum;
  return isLost ? recoveredFrom(version) : null;
}
