import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { importJobs, isFinished } from '@/services/import/import-files';
import { ALL_BOOKS, showOnShelf } from '@/services/routes/shelf-scope';
import { Button, CONTENT_WIDTH, goBack, GUTTER, Screen, Section, Text, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { ImportRow } from './import-row';
import { ImportSources } from './import-sources';

const words = strings.importing;

const clearFinished = (): void => importJobs.set(importJobs.get().filter((job) => !isFinished(job)));

function showLibrary(): void {
  showOnShelf(ALL_BOOKS);
  router.dismissTo('/');
}

export function ImportScreen(): ReactElement {
  const jobs = useObservable(importJobs);
  const failed = jobs.filter(({ state }) => state.status === 'failed').length;
  return (
    <Screen title={words.title} onBack={goBack}>
      <View style={styles.column}>
        <FlashList
          data={jobs}
          keyExtractor={(job) => job.id}
          renderItem={({ item }) => <ImportRow job={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            jobs.length > 0 ? (
              <View style={styles.heading}>
                <Text role="heading" variant="section" tone={failed > 0 ? 'error' : 'muted'} style={styles.count}>
                  {words.files(jobs.length, failed)}
                </Text>
                <Button kind="plain" label={words.clear} disabled={!jobs.some(isFinished)} onPress={clearFinished} />
              </View>
            ) : null
          }
          ListFooterComponentStyle={styles.sources}
          ListFooterComponent={
            <Section title={words.from} card>
              <ImportSources />
            </Section>
          }
        />
        {jobs.some(({ state }) => state.status === 'done') && (
          <Button kind="primary" label={words.showLibrary} onPress={showLibrary} style={styles.action} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  list: { paddingHorizontal: GUTTER },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginRight: -12 },
  count: { flexShrink: 1 },
  sources: { paddingVertical: 16 },
  action: { margin: GUTTER, marginTop: 8 },
});
