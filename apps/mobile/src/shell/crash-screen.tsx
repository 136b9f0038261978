import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { flushStore } from '@/data';
import { Button, EmptyState, Screen, Text } from '@/ui';
import * as strings from '@/ui/strings';

const { appName, crashed, retry: retryLabel } = strings.common;

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const [isSafe, setIsSafe] = useState(false);
  useEffect(() => void flushStore().then(() => setIsSafe(true), console.warn), []);
  return (
    <Screen title={appName}>
      <EmptyState icon="alert-circle-outline" title={crashed.title} text={isSafe ? crashed.saved : crashed.unsaved}>
        <Button kind="primary" label={retryLabel} onPress={retry} />
        <Text variant="caption" tone="muted" selectable>
          {error.message}
        </Text>
      </EmptyState>
    </Screen>
  );
}
