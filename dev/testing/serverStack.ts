/** Runs the real server on loopback with its own database, for tests and benchmarks. */
import { execFile, spawn } from 'node:child_process';
import { mkdirSync, openSync } from 'node:fs';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import axios from 'axios';

import type { Schemas } from '@models/apiTypes';
import { findFreePort, killProcessGroup, waitForHttpServer } from './serverProcesses';

const DEV_SERVER_DIRECTORY = resolve('dev/server');
const LOG_PATH = 'build/server.log';

const runFile = promisify(execFile);

/** What another process needs to use the stack. It can be passed on as JSON. */
export interface ServerEnvironment {
  apiUrl: string;
  pythonPath: string;
  variables: Record<string, string>;
}

export interface ServerStack {
  apiUrl: string;
  environment: ServerEnvironment;
  /** Kills the API without a graceful shutdown, then starts it on the same port. */
  restartApi(): Promise<void>;
  stop(): Promise<void>;
}

export type TestLogin = Schemas['LoginRequest'] & { id: string; displayName: string };

export interface TestTeam {
  territory: { id: string; name: string };
  agents: TestLogin[];
  reviewer: TestLogin;
}

/** Runs Python in dev/server and resolves its standard output. */
export async function runPython(
  { pythonPath, variables }: Omit<ServerEnvironment, 'apiUrl'>,
  args: string[],
): Promise<string> {
  const { stdout } = await runFile(pythonPath, args, {
    cwd: DEV_SERVER_DIRECTORY,
    env: { ...process.env, ...variables },
  });
  return stdout.trim();
}

/** Creates an empty territory with new accounts, so that a test shares no rows with another. */
export async function createTeam({ apiUrl }: ServerEnvironment, agentCount = 1): Promise<TestTeam> {
  return (await axios.post<TestTeam>(`${apiUrl}/fixtures/teams`, { agentCount })).data;
}

export async function startServerStack({
  isSeeded = false,
  apiWorkerCount = 1,
} = {}): Promise<ServerStack> {
  const { stdout } = await runFile('poetry', ['-C', 'server', 'env', 'info', '--executable']);
  const pythonPath = resolve('server', stdout.trim());
  const [apiPort, partnerPort] = [await findFreePort(), await findFreePort()];
  const variables = {
    DATABASE_URL: await runPython({ pythonPath, variables: {} }, ['dev_environment.py']),
    PARTNER_BASE_URL: `http://127.0.0.1:${partnerPort}`,
  };
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const environment = { apiUrl, pythonPath, variables };

  mkdirSync('build', { recursive: true });
  const log = openSync(LOG_PATH, 'a');
  const spawnModule = (command: string) =>
    spawn(pythonPath, ['-m', ...command.split(' ')], {
      cwd: DEV_SERVER_DIRECTORY,
      env: { ...process.env, ...variables },
      stdio: ['ignore', log, log],
      detached: true,
    });
  const spawnApi = () =>
    spawnModule(
      `gunicorn --worker-class gevent --workers ${apiWorkerCount} --keep-alive 75 --no-control-socket --bind 127.0.0.1:${apiPort} stack_app:app`,
    );

  let api = spawnApi();
  const worker = spawnModule(
    'celery --app dev_app.celery_app worker --pool threads --concurrency 4 --without-mingle --without-gossip',
  );
  const partner = spawnModule(`flask --app fake_partner run --port ${partnerPort}`);
  const killProcesses = () => Promise.all([api, worker, partner].map(killProcessGroup));
  process.once('exit', killProcesses);
  // The processes connect to the database on first use, so they can start before it exists.
  await runPython(environment, ['manage.py', 'prepare', isSeeded ? '--seed' : '--no-seed']);
  await waitForHttpServer(apiUrl, LOG_PATH);
  await waitForHttpServer(variables.PARTNER_BASE_URL, LOG_PATH);

  return {
    apiUrl,
    environment,
    async restartApi() {
      await killProcessGroup(api);
      api = spawnApi();
      await waitForHttpServer(apiUrl, LOG_PATH);
    },
    async stop() {
      await killProcesses();
      await runPython(environment, ['manage.py', 'drop']);
    },
  };
}
