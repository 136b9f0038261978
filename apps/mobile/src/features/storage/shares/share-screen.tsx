import { messageOf } from '@reader/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { store } from '@/data';
import { network } from '@/platform/sockets';
import { removeShare } from '@/services/storage/shares';
import { Button, Choices, confirmLoss, Field, goBack, optionsOf, Screen, Text, toast, useDiscardGuard } from '@/ui';
import * as strings from '@/ui/strings';
import { useShareForm } from './use-share-form';

const words = strings.storage.shares;
const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function ShareScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [existing] = useState(() => store.getState().storage.shares.find((share) => share.id === id));
  const { draft, changed, busy, errors, change, save } = useShareForm(existing);
  const leave = useDiscardGuard(changed);
  const usable = draft.protocol === 'webdav' || network !== null;
  const submit = (): void => void save().then((saved) => saved && leave());

  async function remove(shareId: string): Promise<void> {
    if (!(await confirmLoss(words.remove))) return;
    await removeShare(shareId).then(leave, (error: unknown) => toast(messageOf(error), { tone: 'error' }));
  }

  return (
    <Screen title={existing ? words.editTitle : words.add} onBack={goBack} scroll>
      <Choices
        label={words.protocol}
        options={optionsOf(words.protocols)}
        value={draft.protocol}
        onChange={(protocol) => change({ protocol })}
      />
      {usable ? (
        <>
          <Field
            {...verbatim}
            inputMode="url"
            label={words.address}
            placeholder={words.examples[draft.protocol]}
            value={draft.address}
            error={errors.address}
            onChangeText={(address) => change({ address })}
          />
          <Field label={words.name} maxLength={80} value={draft.name} onChangeText={(name) => change({ name })} />
          <Field
            {...verbatim}
            label={words.username}
            value={draft.username}
            onChangeText={(username) => change({ username })}
          />
          <Field
            {...verbatim}
            secureTextEntry
            label={words.password}
            value={draft.password}
            error={errors.password}
            onChangeText={(password) => change({ password })}
            onSubmitEditing={submit}
          />
          {/^\s*http:/i.test(draft.address) && (
            <Text variant="caption" tone="muted">
              {words.cleartext}
            </Text>
          )}
          <Button kind="primary" label={strings.common.save} busy={busy} onPress={submit} />
        </>
      ) : (
        <Text tone="muted">{words.smbPhoneOnly}</Text>
      )}
      {existing && <Button kind="danger" label={words.remove.action} onPress={() => void remove(existing.id)} />}
    </Screen>
  );
}
