import { type ReactElement, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/store';
import { confirmLoss, ListRow, Section, SwitchRow, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { selectBackendAddress } from './address';
import { showBackendFailure } from './backend';
import { RecoveredSheet } from './recovered-sheet';
import { loadRecoveredTexts, recoveredTexts } from './recovered-texts';
import { syncNow, type SyncStatus, syncStatus } from './run-sync';
import { SecretSheet } from './secret-sheet';
import { askServerAddress, ServerRow } from './server-row';
import { forgetSession } from './session';
import { syncSettingsChanged } from './sync-slice';
import { forgetSyncProgress } from './sync-store';
import { useSignIn } from './use-sign-in';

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
  const { session, signedIn, signIn } = useSignIn();
  const status = useObservable(syncStatus);
  const recovered = useObservable(recoveredTexts);
  const [sheet, setSheet] = useState<'secret' | 'recovered' | null>(null);
  const close = (): void => setSheet(null);
  useEffect(() => void loadRecoveredTexts().catch(console.warn), []);
  if (sheet === 'recovered' && recovered.length === 0) close();

  async function turnOn(): Promise<void> {
    if (address === '' && !(await askServerAddress())) return;
    if (!signedIn) {
      if (!(await signIn())) return;
      setSheet('secret');
    }
    dispatch(syncSettingsChanged({ enabled: true }));
    await syncNow();
  }

  async function leave(): Promise<void> {
    close();
    if (!(await confirmLoss(words.leave))) return;
    dispatch(syncSettingsChanged({ enabled: false, lastSyncedAt: null }));
    await forgetSession().then(forgetSyncProgress).catch(showBackendFailure);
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
      {session && <ListRow icon="key-outline" label={words.secret.title} onPress={() => setSheet('secret')} />}
      {recovered.length > 0 && (
        <ListRow
          icon="document-text-outline"
          label={words.recovered.title}
          detail={words.recovered.count(recovered.length)}
          onPress={() => setSheet('recovered')}
        />
      )}
      <ServerRow />
      {sheet === 'secret' && session && (
        <SecretSheet secret={session.secret} onLeave={() => void leave()} onClose={close} />
      )}
      {sheet === 'recovered' && <RecoveredSheet texts={recovered} onClose={close} />}
    </Section>
  );
}
