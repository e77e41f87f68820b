import { AxiosError } from 'axios';
import { EMPTY, switchMap } from 'rxjs';

import type { NetworkMonitor, Transport } from '@device/network';
import { type DeviceControls, type DeviceState, observeControl } from './deviceControls';

export function createFakeNetwork(controls: DeviceControls): NetworkMonitor {
  return {
    getConnectionType: async () => controls.getState().connectionType,
    connectionType$: observeControl(controls, (state) => state.connectionType),
  };
}

/** Wraps transport so that it fails while the simulated phone is offline. */
export function createFakeTransport(controls: DeviceControls, transport: Transport): Transport {
  const isOffline = (state: DeviceState) => state.connectionType === 'none';
  return {
    httpAdapter: (config) =>
      isOffline(controls.getState())
        ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
        : transport.httpAdapter(config),
    observeServerChanges: (apiUrl, getAccessToken) =>
      observeControl(controls, isOffline).pipe(
        switchMap((hasNoConnection) =>
          hasNoConnection ? EMPTY : transport.observeServerChanges(apiUrl, getAccessToken),
        ),
      ),
  };
}
