import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { freePort } from './faults.ts';
import { LOOPBACK } from './node-platform.ts';
import { makeWorkspace, type Workspace } from './workspace.ts';

const SMBD = '/usr/sbin/smbd';
const LIGHTTPD = '/usr/sbin/lighttpd';
const PASSWORD = 'пароль: s3cret';

/** Under CI nothing is skipped, so a missing program fails. */
function lacks(program: string): boolean {
  if (process.env['CI'] === 'true' || existsSync(program)) return false;
  console.warn(`Skipping the tests that need ${program}.`);
  return true;
}
export const lacksSamba = (): boolean => lacks(SMBD);
export const lacksWebDav = (): boolean => lacks(LIGHTTPD);

export interface RealServer {
  port: number;
  /** The folder that it shares. */
  root: string;
  username: string;
  password: string;
  stop(): Promise<void>;
}

async function accepts(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK);
  const connected = await once(socket, 'connect').then(Boolean, () => false);
  socket.destroy();
  return connected;
}

async function run(program: string, args: string[], port: number, workspace: Workspace): Promise<() => Promise<void>> {
  // In a process group of its own, since smbd signals its whole group when it ends.
  const child = spawn(program, args, { detached: true, stdio: 'ignore' });
  const kill = (): boolean => child.kill();
  process.once('exit', kill);
  const exited = once(child, 'exit');
  while (!(await accepts(port))) {
    if (child.exitCode !== null) throw new Error(`${program} ended with status ${child.exitCode}.`);
    await setTimeout(50);
  }
  return async () => {
    process.off('exit', kill);
    kill();
    await exited;
    workspace.remove();
  };
}

async function prepare(): Promise<{ workspace: Workspace; root: string; config: string; port: number }> {
  const workspace = makeWorkspace();
  const root = join(workspace.folder, 'shared');
  mkdirSync(root);
  return { workspace, root, config: join(workspace.folder, 'server.conf'), port: await freePort() };
}

/** Shares `root` as "Books" for one account and as "Public" for guests. Its security is the default, plus `settings`. */
export async function startSamba(settings: string[] = []): Promise<RealServer> {
  const { workspace, root, config, port } = await prepare();
  const { username } = userInfo();
  const folders = [
    'private dir',
    'lock directory',
    'state directory',
    'cache directory',
    'pid directory',
    'ncalrpc dir',
  ];
  const lines = [
    '[global]',
    `interfaces = ${LOOPBACK}`,
    'bind interfaces only = yes',
    `smb ports = ${port}`,
    'load printers = no',
    `guest account = ${username}`,
    `log file = ${workspace.folder}/log`,
    ...folders.map((name, index) => `${name} = ${workspace.folder}/${index}`),
    ...settings,
    ...['[Books]', `path = ${root}`],
    ...['[Public]', `path = ${root}`, 'guest ok = yes'],
  ];
  folders.forEach((_, index) => mkdirSync(`${workspace.folder}/${index}`, { mode: 0o755 }));
  writeFileSync(config, lines.join('\n'));
  const input = `${PASSWORD}\n${PASSWORD}\n`;
  execFileSync('pdbedit', ['--configfile', config, '--create', '--password-from-stdin', '--user', username], { input });
  const args = ['--foreground', '--no-process-group', '--debug-stdout', '--configfile', config];
  return { port, root, username, password: PASSWORD, stop: await run(SMBD, args, port, workspace) };
}

/** lighttpd, with Basic sign-in and the CORS headers that a browser needs. */
export async function startWebDav(): Promise<RealServer> {
  const { workspace, root, config, port } = await prepare();
  const username = 'reader';
  writeFileSync(join(workspace.folder, 'users'), `${username}:${PASSWORD}\n`);
  writeFileSync(
    config,
    `server.modules = ("mod_setenv", "mod_auth", "mod_authn_file", "mod_webdav")
    server.bind = "${LOOPBACK}"
    server.port = ${port}
    server.document-root = "${root}"
    server.upload-dirs = ("${workspace.folder}")
    server.stat-cache-engine = "disable"
    webdav.activate = "enable"
    auth.backend = "plain"
    auth.backend.plain.userfile = "${workspace.folder}/users"
    $HTTP["request-method"] != "OPTIONS" {
      auth.require = ("/" => ("method" => "basic", "realm" => "Books", "require" => "valid-user"))
    }
    setenv.set-response-header = (
      "Access-Control-Allow-Origin" => "*",
      "Access-Control-Allow-Methods" => "GET, PROPFIND, PUT, MOVE, DELETE",
      "Access-Control-Allow-Headers" => "Authorization, Content-Type, Depth, Destination, Overwrite"
    )\n`,
  );
  return { port, root, username, password: PASSWORD, stop: await run(LIGHTTPD, ['-D', '-f', config], port, workspace) };
}
