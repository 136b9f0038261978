import { common } from './common';

const moment = (time: string): string =>
  new Date(time).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const sync = {
  section: 'Sync',
  title: 'Cloud sync',
  footer: 'Syncs your catalogue, notes, summaries and reading places. Book files stay where they are.',
  syncNow: 'Sync now',
  signInAgain: 'Sign in again',
  textKept: 'A replaced text was kept in Settings.',
  status: {
    off: 'Off',
    syncing: 'Syncing…',
    failed: (cause: string) => `Last sync failed. ${cause}`,
    lastSynced: (time: string | null) => (time ? `Last synced ${moment(time)}` : 'Not synced yet'),
    refused: (count: number, cause: string) => `. ${count} ${count === 1 ? 'record' : 'records'} failed: ${cause}`,
  },
  server: {
    title: 'Server address',
    unset: 'Not set',
    explanation: 'The server that syncs this library, recognises text and translates.',
    invalid: 'Give an address such as https://reader.example',
  },
  secret: {
    title: 'Library secret',
    explanation:
      'Enter this on another device to join the library. Anyone who has it can read and change your notes, and nobody can recover it, so keep a copy somewhere safe.',
    copy: 'Copy secret',
  },
  leave: {
    title: 'Leave the synced library?',
    text: 'Your books and notes stay on this device. It forgets the secret, which you need to join again.',
    action: 'Leave library',
  },
  recovered: {
    title: 'Recovered texts',
    explanation: 'Each of these was replaced by a later change on another device. Copy what you still need.',
    count: (count: number) => `${count} replaced by another device`,
    origin: (from: 'annotation' | 'summary', book: string | undefined, time: string) =>
      [from === 'summary' ? 'Summary' : 'Note', book, moment(time)].filter(Boolean).join(' · '),
    copy: 'Copy text',
    discard: { title: 'Discard this text?', text: 'It goes from all your devices.', action: 'Discard' },
  },
  failures: {
    offline: common.offline,
    'no-address': 'No server is set. Add its address in Settings.',
    unreachable: 'The server can’t be reached.',
    timeout: 'The server took too long to answer.',
    'bad-answer': 'The server’s answer could not be read.',
    'sign-in-needed': 'Sign in again to sync.',
  },
} as const;
