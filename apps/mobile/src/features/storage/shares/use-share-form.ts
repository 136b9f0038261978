import { failedWith, type NetworkShare, parseShareAddress, shareAddress } from '@reader/storage';
import { useEffect, useState } from 'react';
import { newId } from '@/platform/ids';
import { network } from '@/platform/sockets';
import { storageFailureText } from '@/services/storage/failure-text';
import { checkAndSaveShare, keptPassword } from '@/services/storage/shares';
import * as strings from '@/ui/strings';

const words = strings.storage.shares;

export interface ShareDraft {
  protocol: NetworkShare['protocol'];
  address: string;
  name: string;
  username: string;
  password: string;
}

export interface ShareForm {
  draft: ShareDraft;
  changed: boolean;
  busy: boolean;
  errors: { address?: string; password?: string };
  change(changes: Partial<ShareDraft>): void;
  /** True once the share has been reached and saved. Otherwise it fills `errors`. */
  save(): Promise<boolean>;
}

const draftOf = (share?: NetworkShare): ShareDraft => ({
  protocol: share?.protocol ?? (network ? 'smb' : 'webdav'),
  address: share ? shareAddress(share) : '',
  name: share?.name ?? '',
  username: share?.username ?? '',
  password: '',
});

export function useShareForm(existing?: NetworkShare): ShareForm {
  const [id] = useState(() => existing?.id ?? newId());
  const [initial, setInitial] = useState(() => draftOf(existing));
  const [edits, setEdits] = useState<Partial<ShareDraft>>({});
  const [check, setCheck] = useState<AbortController | null>(null);
  const [errors, setErrors] = useState<ShareForm['errors']>({});
  const draft = { ...initial, ...edits };

  useEffect(() => {
    keptPassword(id).then((password) => setInitial((rest) => ({ ...rest, password: password ?? '' })), console.warn);
  }, [id]);
  // Leaving the form ends a check that is under way.
  useEffect(() => () => check?.abort(), [check]);

  async function save(): Promise<boolean> {
    const storageName = parseShareAddress(draft.protocol, draft.address);
    if (typeof storageName === 'string') {
      setErrors({ address: words.problems[storageName](words.examples[draft.protocol]) });
      return false;
    }
    const host = storageName.host.replace(/^\w+:\/\//, '');
    const name = draft.name.trim() || storageName.path.split('/').pop() || host;
    const control = new AbortController();
    setErrors({});
    setCheck(control);
    try {
      await checkAndSaveShare(
        { ...storageName, id, name, username: draft.username.trim() || null },
        draft.password,
        control.signal,
      );
      return true;
    } catch (error) {
      const hint = !network && failedWith(error, 'unreachable') ? ` ${strings.storage.corsHint}` : '';
      const field = failedWith(error, 'wrong-password') ? 'password' : 'address';
      setErrors({ [field]: storageFailureText(error, host) + hint });
      return false;
    } finally {
      setCheck(null);
    }
  }

  function change(changes: Partial<ShareDraft>): void {
    setEdits({ ...edits, ...changes });
    setErrors({});
  }

  return {
    draft,
    changed: JSON.stringify(draft) !== JSON.stringify(initial),
    busy: check !== null,
    errors,
    change,
    save,
  };
}
