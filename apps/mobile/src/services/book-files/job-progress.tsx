import { formatSize } from '@reader/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, ProgressBar, Text, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import type { RunningJob } from './book-jobs';

export function JobProgress({ job: { label, done, total, cancel } }: { job: RunningJob }): ReactElement {
  const { accent } = useColours();
  return (
    <View style={styles.job}>
      <Text role="status">{label}</Text>
      <View style={styles.gauge}>
        {/* A browser reports nothing while it uploads. */}
        {done > 0 ? (
          <ProgressBar label={label} value={done / total} />
        ) : (
          <ActivityIndicator aria-hidden color={accent} />
        )}
      </View>
      <Text variant="caption" tone="muted">
        {done > 0 ? strings.storage.book.progress(done, total) : formatSize(total)}
      </Text>
      <Button kind="plain" label={strings.common.cancel} onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  job: { width: 280, maxWidth: '100%', alignSelf: 'center', alignItems: 'center', gap: 8 },
  gauge: { height: 24, alignSelf: 'stretch', justifyContent: 'center' },
});
