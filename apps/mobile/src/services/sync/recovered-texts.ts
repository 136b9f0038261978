import { type RecoveredText, revised } from '@reader/core';
import { loadRecords, saveRecords } from '@/data';

export async function discardRecoveredTexts(isUnwanted: (text: RecoveredText) => boolean): Promise<void> {
  const unwanted = (await loadRecords('recoveredText')).filter(isUnwanted);
  saveRecords(unwanted.map((text) => ({ type: 'recoveredText', record: revised(text, { deleted: true, text: '' }) })));
}
