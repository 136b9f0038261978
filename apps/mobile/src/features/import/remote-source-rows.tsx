import type { ReactElement } from 'react';
import { useAppSelector } from '@/data';
import { network } from '@/platform/sockets';
import { browse, editShare, showContentServer, showSettings } from '@/services/routes/storage-routes';
import { STORAGE_ICONS } from '@/services/storage/drives';
import { shareDetail } from '@/services/storage/shares';
import { useDrives } from '@/services/storage/use-drives';
import { type IconName, ListRow } from '@/ui';
import * as strings from '@/ui/strings';

const { sources: words, server, phoneOnly } = strings.storage;

/** Import's rows for drives, shares and the content server. A kind with none set up leads to where it can be. */
export function RemoteSourceRows({ onChosen }: { onChosen?(): void }): ReactElement {
  const drives = useDrives().filter(({ status }) => status === 'connected');
  const shares = useAppSelector((state) => state.storage.shares);

  const row = (key: string, icon: IconName, label: string, detail: string, go: (() => void) | null): ReactElement => (
    <ListRow
      key={key}
      {...{ icon, label, detail }}
      disabled={!go}
      onPress={() => {
        onChosen?.();
        go?.();
      }}
    />
  );

  return (
    <>
      {drives.length === 0 && row('drive', 'cloud-outline', words.drive, words.connectDrive, showSettings)}
      {drives.map(({ id, name }) => row(id, STORAGE_ICONS[id], name, words.drive, () => browse(id)))}
      {shares.length === 0 && row('share', 'git-network-outline', words.share, words.addShare, editShare)}
      {shares.map((share) =>
        row(share.id, 'git-network-outline', share.name, shareDetail(share), () => browse(share.id)),
      )}
      {row('server', 'wifi-outline', server.title, network ? words.server : phoneOnly, network && showContentServer)}
    </>
  );
}
