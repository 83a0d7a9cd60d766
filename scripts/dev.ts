// Seeds the demo factory once, then runs the server and Metro until either stops.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import logins from '../dev/logins.json';

const SERVER_PORT = 8080;
const METRO_PORT = 8081;
const serverPath = path.resolve('build', process.platform === 'win32' ? 'dev-server.exe' : 'dev-server');

function runOrExit(command: string, commandArguments: string[]): void {
  const { status, error } = spawnSync(command, commandArguments, { cwd: 'server', stdio: 'inherit' });
  if (error) console.error(`${command} could not be started: ${error.message}`);
  if (status !== 0) process.exit(1);
}

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

if (existsSync('.env')) process.loadEnvFile('.env');
runOrExit('go', ['build', '-o', serverPath, './dev']);
runOrExit(serverPath, ['seed']);

const host = findNetworkAddress();
const serverUrl = `http://${host}:${SERVER_PORT}`;
console.log(`
  Phone (Expo Go)  exp://${host}:${METRO_PORT}
  Browser preview  http://localhost:${METRO_PORT}
  Server           ${serverUrl}
  Sign in          ${logins.users[0]?.email} / ${logins.password}  (other roles: dev/logins.json)
`);

const children = [
  spawn(serverPath, {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { PUBLIC_URL: serverUrl, ...process.env, LISTEN_ADDRESS: `:${SERVER_PORT}` },
  }),
  spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', String(METRO_PORT), 'dev'], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_METRO_LAZY: '1' },
  }),
];

const stopChildren = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopChildren);
for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}
