import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { distinctUntilChanged, map, Observable } from 'rxjs';

import type { ConnectionType, NetworkMonitor } from '@device/network';

export function createNativeNetwork(): NetworkMonitor {
  // By default NetInfo polls a Google server. A sync request is the only reachability test needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const state$ = new Observable<NetInfoState>((subscriber) =>
    NetInfo.addEventListener((state) => subscriber.next(state)),
  );
  return {
    // fetch() returns a cached state, and iOS reports no change to a suspended app.
    getConnectionType: async () => convertNetInfoState(await NetInfo.refresh()),
    connectionType$: state$.pipe(map(convertNetInfoState), distinctUntilChanged()),
  };
}

function convertNetInfoState(state: NetInfoState): ConnectionType {
  if (state.isConnected === false) {
    return 'none';
  }
  return state.type === 'wifi' && !state.details.isConnectionExpensive ? 'wifi' : 'cellular';
}
