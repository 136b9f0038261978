import { reloadAppAsync } from 'expo';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Provider } from 'react-redux';
import { store } from '@/data';
import { libraryState } from '@/services/start-library';
import { Button, EmptyState, Screen, Text, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { WriteFailureNotice } from './write-failure-notice';

const { elsewhere, failed } = strings.library.storage;

/** Shows the app once the saved library has loaded, and says why if it can't. */
export function StoreGate({ children }: { children: ReactNode }): ReactElement | null {
  const state = useObservable(libraryState);
  // The router hides the splash screen only once it has a screen to show.
  useEffect(() => {
    if (state.kind === 'failed') hideSplash();
  }, [state.kind]);

  switch (state.kind) {
    case 'opening':
      return null;
    case 'open':
      return (
        <Provider store={store}>
          {children}
          <WriteFailureNotice />
        </Provider>
      );
    case 'elsewhere':
      return (
        <Screen title={strings.common.appName}>
          <EmptyState icon="browsers-outline" title={elsewhere.title} text={elsewhere.text}>
            <Button kind="primary" label={elsewhere.action} onPress={state.takeOver} />
          </EmptyState>
        </Screen>
      );
    case 'failed':
      return (
        <Screen title={strings.common.appName}>
          <EmptyState icon="alert-circle-outline" title={failed.title} text={failed.text}>
            <Text variant="caption" tone="error" selectable>
              {state.cause}
            </Text>
            <Button kind="primary" label={strings.common.retry} onPress={() => void reloadAppAsync()} />
          </EmptyState>
        </Screen>
      );
  }
}
