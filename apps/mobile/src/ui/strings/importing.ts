const SIZE_UNITS = ['bytes', 'KB', 'MB', 'GB'];

function size(bytes: number): string {
  const unit = Math.min(SIZE_UNITS.length - 1, Math.floor(Math.log10(Math.max(1, bytes)) / 3));
  const value = bytes / 1000 ** unit;
  return `${value.toFixed(unit > 0 && value < 10 ? 1 : 0)} ${SIZE_UNITS[unit]}`;
}

export const importing = {
  title: 'Import',
  from: 'Import from',
  deviceFiles: 'Device files',
  deviceFilesDetail: 'PDF and DjVu, several at once',
  pickFailed: (cause: string) => `Couldn’t choose files: ${cause}`,
  drop: 'Drop PDF or DjVu files to import them',
  unnamed: 'Untitled book',
  files: 'Files',
  clear: 'Clear finished',
  showLibrary: 'Show in library',
  open: (name: string) => `Open ${name}`,
  cancel: (name: string) => `Cancel ${name}`,
  size,
  stages: {
    queued: 'Queued',
    copying: 'Copying',
    extracting: 'Extracting',
    done: 'Done',
    skipped: 'Skipped',
    failed: 'Failed',
  },
  attached: 'Added to the book that was already listed.',
  cancelled: 'Cancelled.',
  unsupported: (cause: string) => `Unsupported file. ${cause}`,
  causes: {
    'wrong-extension': 'Only .pdf and .djvu files can be imported.',
    'djv-extension': 'This is a DjVu file: rename it to end in .djvu.',
    empty: 'It is empty.',
    'web-page': 'It is a web page saved under a book’s name. Download the book again.',
    'really-pdf': 'It holds a PDF: rename it to end in .pdf.',
    'really-djvu': 'It holds a DjVu book: rename it to end in .djvu.',
    'not-pdf': 'Its contents are not a PDF.',
    'not-djvu': 'Its contents are not a DjVu book.',
  },
  tooLarge: 'It is larger than 2 GB, the most that a book can be.',
  cutShort: 'Only part of the file arrived. Try again.',
  outOfSpace: 'There isn’t enough free space on this device.',
  duplicate: {
    title: 'Already in your library',
    text: (name: string, title: string) => `${name} is the same file as “${title}”.`,
    skip: 'Skip',
    keep: 'Keep both',
  },
  password: {
    title: 'Password needed',
    text: (name: string) => `${name} is encrypted.`,
    label: 'Password',
    action: 'Unlock',
    wrong: (left: number) => `Wrong password. ${left} ${left === 1 ? 'try' : 'tries'} left.`,
    gaveUp: 'Import cancelled after three wrong passwords.',
    declined: 'It can’t be imported without its password.',
  },
} as const;
