import { failedWith } from '@reader/core';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { backendFailureText } from '@/features/sync/backend';
import { Button, GUTTER, Text, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import type { Answer } from './use-backend-answer';

interface Props<Value> {
  answer: Answer<Value>;
  children(value: Value): ReactNode;
}

/** Shows an answer, or the wait for it, or why it failed. */
export function Awaited<Value>({ answer, children }: Props<Value>): ReactElement {
  const colours = useColours();
  if (answer.state === 'answered') return <>{children(answer.value)}</>;
  return (
    <View style={styles.notice}>
      {answer.state === 'waiting' ? (
        <ActivityIndicator aria-label={strings.online.waiting} color={colours.accent} />
      ) : (
        <>
          <Text role="alert" tone="error" style={styles.centred}>
            {backendFailureText(answer.error)}
          </Text>
          {!failedWith(answer.error, 'not-set-up') && <Button label={strings.common.retry} onPress={answer.retry} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: GUTTER, gap: 12, alignItems: 'center' },
  centred: { textAlign: 'center' },
});
