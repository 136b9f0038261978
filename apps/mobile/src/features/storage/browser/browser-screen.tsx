import { downloadVerified, failedWith, type RemoteEntry, type RemoteSource, TOP_FOLDER } from '@reader/storage';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, BackHandler, Platform, StyleSheet } from 'react-native';
import { localFile } from '@/platform/local-file';
import { importFiles, type ImportSource } from '@/services/import/import-files';
import { showSettings } from '@/services/routes/storage-routes';
import { explainAs, storageFailureText } from '@/services/storage/failure-text';
import { paced } from '@/services/storage/paced';
import { Button, EmptyState, goBack, Screen, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import { FolderList } from './folder-list';
import { findRemote, type Remote, useFolder } from './use-folder';

const words = strings.storage.browser;

const incoming = (source: RemoteSource, remoteName: string, entry: RemoteEntry): ImportSource => ({
  name: entry.name,
  size: entry.size,
  copyTo: (path, { signal, onProgress }) =>
    downloadVerified(source, entry, localFile(path), { signal, onProgress: paced(onProgress) }).catch(
      explainAs(remoteName),
    ),
});

function Folder({ remote, path, onEnter }: { remote: Remote; path: string; onEnter(folder: RemoteEntry): void }) {
  const { value: listing, error, retry } = useFolder({ remoteId: remote.id, path });
  const { accent } = useColours();
  if (!listing && error === undefined)
    return <ActivityIndicator aria-label={words.loading} color={accent} style={styles.fill} />;
  if (!listing) {
    const needsSettings = failedWith(error, 'signed-out') || failedWith(error, 'wrong-password');
    return (
      <EmptyState icon="alert-circle-outline" title={words.failed} text={storageFailureText(error, remote.name)}>
        <Button kind="primary" label={strings.common.retry} onPress={retry} />
        {needsSettings && <Button kind="plain" label={words.settings} onPress={showSettings} />}
      </EmptyState>
    );
  }
  const { source, entries } = listing;
  if (entries.length === 0) return <EmptyState icon="folder-open-outline" {...words.empty} />;
  function start(books: RemoteEntry[]): void {
    void importFiles(books.map((book) => incoming(source, remote.name, book)));
    router.dismissTo('/import');
  }
  return <FolderList entries={entries} onEnter={onEnter} onImport={start} />;
}

/** Browses any drive or share, and imports the books chosen there. */
export function BrowserScreen(): ReactElement {
  const { source } = useLocalSearchParams<{ source: string }>();
  const [remote] = useState(() => findRemote(source));
  const [trail, setTrail] = useState<RemoteEntry[]>([]);
  const folder = trail.at(-1);
  const goUp = useCallback((): boolean => {
    setTrail(trail.slice(0, -1));
    return trail.length > 0;
  }, [trail]);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') return BackHandler.addEventListener('hardwareBackPress', goUp).remove;
    }, [goUp]),
  );
  const path = folder?.path ?? TOP_FOLDER;
  return (
    <Screen title={folder?.name ?? remote?.name ?? strings.importing.title} onBack={folder ? goUp : goBack}>
      {remote ? (
        <Folder key={path} remote={remote} path={path} onEnter={(next) => setTrail([...trail, next])} />
      ) : (
        <EmptyState icon="help-circle-outline" title={words.gone}>
          <Button kind="primary" label={words.settings} onPress={showSettings} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
