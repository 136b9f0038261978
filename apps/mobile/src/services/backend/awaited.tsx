import { failedWith } from '@reader/core';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Query } from '@/data';
import { Button, GUTTER, Text, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import { backendFailureText } from './calls';

interface Props<Value> {
  query: Query<Value>;
  children(value: Value): ReactNode;
}

/** Shows an answer, or the wait for it, or why it failed. */
export function Awaited<Value>({ query: { value, error, retry }, children }: Props<Value>): ReactElement {
  const colours = useColours();
  if (value !== undefined) return <>{children(value)}</>;
  return (
    <View style={styles.notice}>
      {error === undefined ? (
        <ActivityIndicator aria-label={strings.online.waiting} color={colours.accent} />
      ) : (
        <>
          <Text role="alert" tone="error" style={styles.centred}>
            {backendFailureText(error)}
          </Text>
          {!failedWith(error, 'not-set-up') && <Button label={strings.common.retry} onPress={retry} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: GUTTER, gap: 12, alignItems: 'center' },
  centred: { textAlign: 'center' },
});
