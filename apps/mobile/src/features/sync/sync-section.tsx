import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector, useRecords } from '@/data';
import { syncSettingsChanged } from '@/data/settings/sync';
import { selectBackendAddress } from '@/services/backend/address';
import { askServerAddress } from '@/services/backend/ask-address';
import { storedMembership } from '@/services/backend/membership';
import { useSignIn } from '@/services/backend/use-sign-in';
import { syncNow, type SyncStatus, syncStatus } from '@/services/sync/run-sync';
import { ListRow, Section, SwitchRow, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { leaveLibrary, leavingStep } from './leave-library';
import { RecoveredPanel } from './recovered-panel';
import { SecretPanel } from './secret-panel';
import { ServerRow } from './server-row';

const words = strings.sync;

function statusText(status: SyncStatus, lastSyncedAt: string | null): string {
  if (status.kind === 'syncing') return words.status.syncing;
  if (status.kind === 'failed') return words.status.failed(status.cause);
  const [first] = status.refused;
  const refused = first ? words.status.refused(status.refused.length, first.message) : '';
  return words.status.lastSynced(lastSyncedAt) + refused;
}

export function SyncSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { enabled, lastSyncedAt } = useAppSelector((state) => state.sync);
  const address = useAppSelector(selectBackendAddress);
  const { membership, signedIn, signIn } = useSignIn();
  const status = useObservable(syncStatus);
  const leaving = useObservable(leavingStep);
  const recovered = useRecords('recoveredText') ?? [];
  const [panel, setPanel] = useState<'secret' | 'recovered' | null>(null);
  const close = (): void => setPanel(null);
  if (panel === 'recovered' && recovered.length === 0) close();

  async function turnOn(): Promise<void> {
    if (address === '' && !(await askServerAddress())) return;
    if (!signedIn) {
      if (!(await signIn())) return;
      if (storedMembership.get()?.secret !== membership?.secret) setPanel('secret');
    }
    dispatch(syncSettingsChanged({ enabled: true }));
    await syncNow();
  }

  return (
    <Section title={words.section} card footer={words.footer}>
      <SwitchRow
        icon="cloud-outline"
        label={words.title}
        detail={enabled ? statusText(status, lastSyncedAt) : words.status.off}
        value={enabled}
        onChange={(on) => void (on ? turnOn() : dispatch(syncSettingsChanged({ enabled: false })))}
      />
      {enabled && (
        <ListRow
          icon={signedIn ? 'sync-outline' : 'log-in-outline'}
          label={signedIn ? words.syncNow : words.signInAgain}
          disabled={status.kind === 'syncing'}
          onPress={() => void turnOn()}
        />
      )}
      {membership && (
        <ListRow
          icon="key-outline"
          label={words.secret.title}
          detail={leaving ?? undefined}
          disabled={leaving !== null}
          onPress={() => setPanel('secret')}
        />
      )}
      {recovered.length > 0 && (
        <ListRow
          icon="document-text-outline"
          label={words.recovered.title}
          detail={words.recovered.count(recovered.length)}
          onPress={() => setPanel('recovered')}
        />
      )}
      <ServerRow />
      {panel === 'secret' && membership && (
        <SecretPanel secret={membership.secret} onLeave={() => (close(), void leaveLibrary())} onClose={close} />
      )}
      {panel === 'recovered' && <RecoveredPanel texts={recovered} onClose={close} />}
    </Section>
  );
}
