import { isOutOfSpace } from '@reader/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flushStore, useAppSelector } from '@/data';
import { causeText } from '@/services/cause-text';
import { Button, Notice, toast } from '@/ui';
import * as strings from '@/ui/strings';

const { storage } = strings.library;

const showFailure = (error: unknown): void => toast(causeText(error), { tone: 'error' });

/** Stays over every screen for as long as a change can't be written. It leaves the top bar free. */
export function WriteFailureNotice(): ReactElement | null {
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

const styles = StyleSheet.create({ floating: { position: 'absolute', left: 0, right: 0 } });
