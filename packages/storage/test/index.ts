export * from './faults.ts';
export * from './folder-drive.ts';
export * from './google-stand-in.ts';
export * from './node-platform.ts';
export * from './real-servers.ts';
export * from './shelf.ts';
export * from './workspace.ts';
export * from './yandex-stand-in.ts';
