import { execSync } from 'node:child_process';
import { resolve } from 'node:path';

import { findFreePort, startServerStack } from '@dev/testing/serverStack';

/** Starts the server and a build of the preview. Resolves the function that stops them. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  const { build, preview } = await import('vite');
  execSync('npm run --silent build:tiles -- --if-missing');
  const stack = await startServerStack({ isSeeded: true });
  const port = await findFreePort();
  // Worker processes inherit these variables.
  process.env.API_URL = stack.apiUrl;
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
  process.env.SERVER_ENVIRONMENT = JSON.stringify(stack.environment);

  const config = {
    configFile: 'dev/preview/vite.config.mts',
    build: { outDir: resolve('build/preview'), emptyOutDir: true },
  };
  await build({ ...config, logLevel: 'error' });
  const server = await preview({
    ...config,
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port },
  });
  return async () => {
    await server.close();
    await stack.stop();
  };
}
