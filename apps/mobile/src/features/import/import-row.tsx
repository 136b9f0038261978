import { formatSize } from '@reader/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type ImportJob, isFinished } from '@/services/import/import-files';
import { openBook } from '@/services/routes/book-routes';
import { type Colours, Icon, IconButton, type IconName, ProgressBar, Text, themedStyles } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.importing;

const LOOKS: Record<ImportJob['state']['status'], { icon: IconName; tone: keyof Colours }> = {
  queued: { icon: 'time-outline', tone: 'muted' },
  copying: { icon: 'arrow-down-circle-outline', tone: 'accentText' },
  extracting: { icon: 'scan-outline', tone: 'accentText' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  skipped: { icon: 'remove-circle-outline', tone: 'muted' },
  cancelled: { icon: 'close-circle-outline', tone: 'muted' },
  failed: { icon: 'alert-circle', tone: 'error' },
};

function detailOf({ state, size }: ImportJob): string | null {
  if (state.status === 'failed') return state.cause;
  if (state.status === 'done' && state.attached) return words.attached;
  return state.status === 'copying' && !size && state.bytes > 0 ? formatSize(state.bytes) : null;
}

export const ImportRow = memo(function ImportRow({ job }: { job: ImportJob }): ReactElement {
  const styles = useStyles();
  const { name, size, state } = job;
  const { icon, tone } = LOOKS[state.status];
  const detail = detailOf(job);
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <Icon name={icon} size={24} tone={tone} />
      <View style={styles.words}>
        <Text numberOfLines={2}>{name}</Text>
        <View style={styles.stage}>
          <Text variant="caption" tone={tone} aria-live="polite">
            {words.stages[state.status]}
          </Text>
          <Text variant="caption" tone="muted">
            {size ? formatSize(size) : ''}
          </Text>
        </View>
        {detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
        {state.status === 'copying' && size ? (
          <ProgressBar label={words.stages.copying} value={state.bytes / size} />
        ) : null}
      </View>
      {!isFinished(job) && <IconButton icon="close" tone="muted" label={words.cancel(name)} onPress={job.cancel} />}
      {state.status === 'done' && (
        <IconButton
          icon="book-outline"
          tone="accentText"
          label={words.open(name)}
          onPress={() => openBook(state.bookId)}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  row: {
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  words: { flex: 1, gap: 2 },
  stage: { flexDirection: 'row', gap: 8 },
}));
