import type { AxiosAdapter } from 'axios';
import { Subject } from 'rxjs';
import initSqlJs from 'sql.js';

import {
  createDeviceControls,
  type DeviceControls,
  type DeviceState,
} from '@dev/fakes/deviceControls';
import { createFakeDeviceAdapters } from '@dev/fakes/fakeDeviceAdapters';
import { createMemoryDisk } from '@dev/fakes/fakeStorage';
import type { DeviceAdapters } from '@device/deviceAdapters';
import type { AgentContext } from '@services/agentContext';
import { createServices, type Services } from '@services/createServices';
import { restoreSession } from '@services/session/sessionLifecycle';

/** The app's real services on fake hardware, without React. */
export interface TestPhone {
  readonly controls: DeviceControls;
  readonly services: Services;
  readonly agent: AgentContext;
  /** Simulates a socket event. */
  readonly serverChanges$: Subject<void>;
  /** Discards everything in memory, as process death does, and starts again from the disk. */
  relaunch(): Promise<void>;
  close(): Promise<void>;
}

interface TestPhoneOptions {
  httpAdapter: AxiosAdapter;
  apiUrl?: string;
  deviceState?: Partial<DeviceState>;
  adapters?: Partial<DeviceAdapters>;
}

export async function createTestPhone({
  httpAdapter,
  apiUrl = 'http://localhost',
  deviceState,
  adapters,
}: TestPhoneOptions): Promise<TestPhone> {
  const controls = createDeviceControls(deviceState);
  const serverChanges$ = new Subject<void>();
  const transport = { httpAdapter, observeServerChanges: () => serverChanges$ };
  const device = {
    ...createFakeDeviceAdapters({
      controls,
      disk: createMemoryDisk(),
      sqlJs: await initSqlJs(),
      transport,
    }),
    ...adapters,
  };
  const config = { apiUrl, marketplaceUrl: 'https://marketplace.example', appVersion: '1.0.0' };
  let services = createServices(device, config);
  await restoreSession(services);

  async function close(): Promise<void> {
    await services.session?.close();
  }

  return {
    controls,
    serverChanges$,
    close,
    get services() {
      return services;
    },
    get agent() {
      if (!services.session?.agent) {
        throw new Error('no agent is signed in');
      }
      return services.session.agent;
    },
    async relaunch() {
      await close();
      services = createServices(device, config);
      await restoreSession(services);
    },
  };
}
