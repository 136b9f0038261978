import AsyncStorage from '@react-native-async-storage/async-storage';
import { isOutOfSpace, messageOf } from '@reader/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shareFile } from '@/platform/share';
import { flushStore, useAppDispatch, useAppSelector } from '@/store';
import { Button, GUTTER, Icon, radii, shadows, Text, themedStyles, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { shelfChanged } from './shelf-slice';

const { storage } = strings.library;

const showFailure = (error: unknown): void => toast(messageOf(error), { tone: 'error' });

function Notice({ title, text, children }: { title: string; text: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.notice}>
      <Icon name="warning" tone="warning" />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {text}
        </Text>
      </View>
      <View>{children}</View>
    </View>
  );
}

/** Stays over every screen for as long as a change can't be written. It leaves the top bar free. */
export function WriteFailureNotice(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const failure = useAppSelector(({ device }) => device.writeFailures.rows ?? device.writeFailures.database);
  if (failure === undefined) return null;
  return (
    <View style={[styles.floating, { top: top + 56 }]}>
      <Notice title={storage.notSaved} text={isOutOfSpace(failure) ? storage.full : failure}>
        <Button kind="plain" label={strings.common.retry} onPress={() => void flushStore().catch(showFailure)} />
      </Notice>
    </View>
  );
}

export function UnreadableNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const keys = useAppSelector((state) => state.device.unreadableRows);
  const seen = useAppSelector((state) => state.shelf.unreadableRowsSeen);
  if (keys.length <= seen) return null;

  async function exportRows(): Promise<void> {
    const text = JSON.stringify(Object.fromEntries(await AsyncStorage.multiGet(keys)), null, 2);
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

const useStyles = themedStyles((colours) => ({
  floating: { position: 'absolute', left: 0, right: 0 },
  notice: {
    marginHorizontal: GUTTER,
    marginBottom: 8,
    paddingVertical: 8,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderWidth: 1,
    borderColor: colours.warning,
    borderRadius: radii.card,
    backgroundColor: colours.card,
    boxShadow: shadows.cover,
  },
  words: { flex: 1 },
}));
