import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import * as strings from './strings';

const { appName, notFound } = strings.common;

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title={appName}>
      <EmptyState icon="help-circle-outline" title={notFound.title} text={notFound.text}>
        <Button kind="primary" label={notFound.action} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
