import { messageOf } from '@reader/core';
import type { ReactElement } from 'react';
import { unreadableRowsAsJson, useAppDispatch, useAppSelector } from '@/data';
import { shelfChanged } from '@/data/settings/shelf';
import { shareFile } from '@/platform/share';
import { Button, Notice, toast } from '@/ui';
import * as strings from '@/ui/strings';

const { storage } = strings.library;

const showFailure = (error: unknown): void => toast(messageOf(error), { tone: 'error' });

export function UnreadableNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const keys = useAppSelector((state) => state.device.unreadableRows);
  const seen = useAppSelector((state) => state.shelf.unreadableRowsSeen);
  if (keys.length <= seen) return null;

  async function exportRows(): Promise<void> {
    const text = await unreadableRowsAsJson();
    await shareFile({ name: storage.unreadable.fileName, mimeType: 'application/json', content: { text } });
  }
  return (
    <Notice title={storage.unreadable.title} text={storage.unreadable.text}>
      <Button kind="plain" label={storage.unreadable.action} onPress={() => void exportRows().catch(showFailure)} />
      <Button
        kind="plain"
        label={strings.common.close}
        onPress={() => dispatch(shelfChanged({ unreadableRowsSeen: keys.length }))}
      />
    </Notice>
  );
}
