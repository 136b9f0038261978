import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { network } from '@/platform/sockets';
import { goBack, Screen, Section, SwitchRow, Text, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { serverState, startServer, stopServer } from './server-state';

const words = strings.storage.server;

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="header" selectable>
        {value}
      </Text>
    </View>
  );
}

export function ContentServerSection(): ReactElement {
  const state = useObservable(serverState);
  return (
    <Section title={words.title} card footer={words.footer}>
      <SwitchRow
        icon="wifi-outline"
        label={words.title}
        detail={network ? words[state.kind] : strings.storage.phoneOnly}
        value={state.kind !== 'off'}
        disabled={!network}
        onChange={(on) => (on && network ? void startServer(network) : stopServer())}
      />
      {state.kind === 'on' && (
        <View aria-live="polite" style={styles.facts}>
          <Fact label={words.address} value={`http://${state.server.host}:${state.server.port}`} />
          {state.locked ? (
            <Text tone="error">{words.locked}</Text>
          ) : (
            <Fact label={words.pin} value={state.server.pin} />
          )}
        </View>
      )}
    </Section>
  );
}

export function ContentServerScreen(): ReactElement {
  return (
    <Screen title={strings.importing.title} onBack={goBack} scroll>
      <ContentServerSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ facts: { gap: 8, paddingLeft: 44, paddingRight: 12, paddingBottom: 12 } });
