import { newStamp, revised, type Summary } from '@reader/core';
import { saveRecords } from '@/data';

export function saveSummary(bookId: string, held: Summary | undefined, markdown: string): void {
  const record = held ? revised(held, { markdown }) : { ...newStamp(bookId), bookId, markdown };
  saveRecords([{ type: 'summary', record }]);
}
