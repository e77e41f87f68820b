import { exec } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from '@dev/testing/serverProcesses';
import { startServerStack } from '@dev/testing/serverStack';

const VITE_CONFIG = {
  configFile: 'dev/preview/vite.config.mts',
  build: { outDir: resolve('build/preview'), emptyOutDir: true },
};

async function buildPreview(): Promise<void> {
  const { build } = await import('vite');
  await promisify(exec)('npm run --silent build:tiles -- --if-missing');
  await build({ ...VITE_CONFIG, logLevel: 'error' });
}

/** Starts the server and a build of the preview. Resolves the function that stops them. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  const [stack] = await Promise.all([startServerStack({ isSeeded: true }), buildPreview()]);
  const port = await findFreePort();
  // Worker processes inherit these variables, and the Vite config reads API_URL.
  process.env.API_URL = stack.apiUrl;
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
  process.env.SERVER_ENVIRONMENT = JSON.stringify(stack.environment);

  const { preview } = await import('vite');
  const server = await preview({
    ...VITE_CONFIG,
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port },
  });
  return async () => {
    await server.close();
    await stack.stop();
  };
}
