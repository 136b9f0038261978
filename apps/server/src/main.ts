import { messageOf } from '@reader/core';
import { readConfig } from './config.ts';
import { startServer } from './server.ts';

try {
  const config = readConfig(process.env);
  const server = await startServer(config);
  console.log(`DjVu PDF Reader is at ${server.address}`);
  if (config.PUBLIC_URL) console.log(`Phones reach it at ${config.PUBLIC_URL}`);
  console.log(`Its data is in ${config.DATA_DIR}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().finally(() => process.exit()));
  }
} catch (error) {
  console.error(`The backend could not start. ${messageOf(error)}`);
  process.exit(1);
}
