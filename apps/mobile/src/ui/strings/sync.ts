import { common } from './common';

const moment = (time: string): string =>
  new Date(time).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });

const MAX_TITLES = 8;

export const sync = {
  section: 'Sync',
  title: 'Cloud sync',
  footer: 'Syncs your catalogue, notes, summaries and reading places. Book files stay where they are.',
  syncNow: 'Sync now',
  signInAgain: 'Sign in again',
  textKept: 'A text that another device replaced or deleted is kept in Settings.',
  newerPlace: (page: string) => `Page ${page} on your other device`,
  deleteEverywhere: 'It goes from all your synced devices.',
  unknownLibrary: {
    title: 'The server doesn’t know this library',
    text: 'You can create or join another. This device then forgets its present secret, and sends its books and notes to that library.',
    action: 'Choose a library',
  },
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
    onlyOnDrive: (titles: string[]) =>
      [
        `${titles.length === 1 ? 'This book is' : `These ${titles.length} books are`} only on the library’s drive, which you can’t reach again without the secret:`,
        titles
          .map((title) => `• ${title}`)
          .slice(0, MAX_TITLES)
          .join('\n') + (titles.length > MAX_TITLES ? `\nand ${titles.length - MAX_TITLES} more` : ''),
        'Your other books, and all notes, stay on this device.',
      ].join('\n\n'),
    download: 'Download and leave',
    without: (count: number) => `Leave without ${count === 1 ? 'it' : 'them'}`,
    downloading: (number: number, count: number) => `Downloading book ${number} of ${count} before leaving…`,
  },
  recovered: {
    title: 'Recovered texts',
    explanation: 'Another device replaced or deleted these before it had seen them. Restoring one replaces nothing.',
    count: (count: number) => `${count} replaced or deleted by another device`,
    origin: (kind: string, book: string | undefined, time: string) =>
      [kind, book, moment(time)].filter(Boolean).join(' · '),
    deletedBook: (title: string) => `${title} (deleted)`,
    copy: 'Copy',
    restore: 'Restore',
    backInPlace: 'Restored to its page',
    inSummary: 'Added to the end of the summary',
    listedAgain: 'Restored. Import the book’s file to read it again.',
    discard: { title: 'Discard this text?', text: 'It goes from all your devices.', action: 'Discard' },
  },
  failures: {
    offline: common.offline,
    'no-address': 'No server is set. Add its address in Settings.',
    unreachable: 'The server can’t be reached.',
    timeout: 'The server took too long to answer.',
    'bad-answer': 'The server’s answer could not be read.',
    'old-server': 'Update the server to sync. Your changes are kept on this device.',
    'sign-in-needed': 'Sign in again to sync.',
  },
} as const;
