import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen, Text } from '@/ui';
import * as strings from '@/ui/strings';

const { appName, crashed, retry: retryLabel } = strings.common;

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title={appName}>
      <EmptyState icon="alert-circle-outline" title={crashed.title} text={crashed.text}>
        <Button kind="primary" label={retryLabel} onPress={retry} />
        <Text variant="caption" tone="muted" selectable>
          {error.message}
        </Text>
      </EmptyState>
    </Screen>
  );
}
