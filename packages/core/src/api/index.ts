export * from './auth.ts';
export * from './client.ts';
export * from './drive.ts';
export * from './endpoint.ts';
export * from './language.ts';
export * from './online.ts';
export * from './recognition.ts';
export * from './sync.ts';
