import axios from 'axios';
import { get, set } from 'idb-keyval';
import { createRoot } from 'react-dom/client';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { createDeviceControls, type DeviceControls } from '@dev/fakes/deviceControls';
import { createFakeDeviceAdapters } from '@dev/fakes/fakeDeviceAdapters';
import type { FakeDisk } from '@dev/fakes/fakeStorage';
import { createFakeViews } from '@dev/fakes/fakeViews';
import { observeSocketChanges } from '@device/socketChanges';
import { createServices } from '@services/createServices';
import { version } from '../../package.json';
import { App } from '../../src/App';
import { createPreviewCapture } from './previewCapture';
import { previewMap } from './previewMap';
import { createPreviewPhone, type PreviewPhone } from './previewPhone';

/** sessionStorage belongs to one tab and survives a reload, so each tab acts as its own phone. */
function createTabDisk(): FakeDisk {
  const phoneId = sessionStorage.getItem('phoneId') ?? crypto.randomUUID();
  sessionStorage.setItem('phoneId', phoneId);
  return {
    get: (key) => get(`${phoneId}/${key}`),
    set: (key, value) => set(`${phoneId}/${key}`, value),
  };
}

function createTabControls(): DeviceControls {
  const controls = createDeviceControls(JSON.parse(sessionStorage.getItem('deviceState') ?? '{}'));
  controls.subscribe((state) =>
    sessionStorage.setItem('deviceState', JSON.stringify({ ...state, lifecycle: undefined })),
  );
  return controls;
}

export async function launchPhone(container: HTMLElement): Promise<PreviewPhone> {
  const controls = createTabControls();
  const device = createFakeDeviceAdapters({
    controls,
    disk: createTabDisk(),
    sqlJs: await initSqlJs({ locateFile: () => sqlWasmUrl }),
    transport: { httpAdapter: axios.getAdapter('xhr'), observeServerChanges: observeSocketChanges },
  });
  const views = {
    ...createFakeViews(controls),
    capture: createPreviewCapture(controls),
    map: previewMap,
  };
  const services = createServices(device, {
    apiUrl: `${location.origin}/api`,
    marketplaceUrl: 'https://marketplace.example',
    appVersion: version,
  });
  const phone = createPreviewPhone(services, controls);
  createRoot(container).render(<App services={services} views={views} />);
  return phone;
}
