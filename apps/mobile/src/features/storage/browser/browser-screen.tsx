import { downloadVerified, failedWith, type RemoteEntry, type RemoteSource, TOP_FOLDER } from '@reader/storage';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, BackHandler, Platform, StyleSheet } from 'react-native';
import { importFiles, type ImportSource } from '@/features/import/import-files';
import { localFile } from '@/platform/local-file';
import { store } from '@/store';
import { Button, EmptyState, goBack, Screen, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import { DRIVE_IDS, openDrive } from '../drives/drives';
import { explainAs, storageFailureText } from '../failure-text';
import { paced } from '../paced';
import { showSettings } from '../routes';
import { openShare, passwordFor } from '../shares/shares';
import { FolderList } from './folder-list';
import { type Place, useFolder } from './use-folder';

const words = strings.storage.browser;

function findPlace(id: string): Place | undefined {
  const drive = DRIVE_IDS.find((driveId) => driveId === id);
  if (drive) return { name: strings.storage.places[drive], open: async () => openDrive(drive) };
  const share = store.getState().storage.shares.find((candidate) => candidate.id === id);
  return share && { name: share.name, open: async () => openShare(share, await passwordFor(share)) };
}

const incoming = (source: RemoteSource, placeName: string, entry: RemoteEntry): ImportSource => ({
  name: entry.name,
  size: entry.size,
  copyTo: (path, { signal, onProgress }) =>
    downloadVerified(source, entry, localFile(path), { signal, onProgress: paced(onProgress) }).catch(
      explainAs(placeName),
    ),
});

function Folder({ place, path, onEnter }: { place: Place; path: string; onEnter(folder: RemoteEntry): void }) {
  const [listing, reload] = useFolder(place, path);
  const { accent } = useColours();
  if (listing.kind === 'loading')
    return <ActivityIndicator aria-label={words.loading} color={accent} style={styles.fill} />;
  if (listing.kind === 'failed') {
    const needsSettings = failedWith(listing.error, 'signed-out') || failedWith(listing.error, 'wrong-password');
    return (
      <EmptyState icon="alert-circle-outline" title={words.failed} text={storageFailureText(listing.error, place.name)}>
        <Button kind="primary" label={strings.common.retry} onPress={reload} />
        {needsSettings && <Button kind="plain" label={words.settings} onPress={showSettings} />}
      </EmptyState>
    );
  }
  const { source, entries } = listing;
  if (entries.length === 0) return <EmptyState icon="folder-open-outline" {...words.empty} />;
  function start(books: RemoteEntry[]): void {
    void importFiles(books.map((book) => incoming(source, place.name, book)));
    router.dismissTo('/import');
  }
  return <FolderList entries={entries} onEnter={onEnter} onImport={start} />;
}

/** Browses any drive or share, and imports the books chosen there. */
export function BrowserScreen(): ReactElement {
  const { source } = useLocalSearchParams<{ source: string }>();
  const [place] = useState(() => findPlace(source));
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
    <Screen title={folder?.name ?? place?.name ?? strings.importing.title} onBack={folder ? goUp : goBack}>
      {place ? (
        <Folder key={path} place={place} path={path} onEnter={(next) => setTrail([...trail, next])} />
      ) : (
        <EmptyState icon="help-circle-outline" title={words.gone}>
          <Button kind="primary" label={words.settings} onPress={showSettings} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
