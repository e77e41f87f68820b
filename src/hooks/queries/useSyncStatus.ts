import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { listQueueGroups } from '@db/repositories/queueSummaryRepository';
import { media } from '@db/schema/media';
import { queueItems } from '@db/schema/queue';
import { useServices } from '@hooks/useServices';
import type { QueueGroup } from '@models/queueSummary';
import { useLocalQuery } from './useLocalQuery';

/** A provider's group has the provider's id. */
export function useQueueGroups(): UseQueryResult<QueueGroup[]> {
  return useLocalQuery({
    key: ['queueGroups'],
    tables: [queueItems, media],
    load: listQueueGroups,
  });
}

export type SendBlocker = 'offline' | 'wifi_only';

/** Returns why the queue cannot be sent now, or null when it can. */
export function useSendBlocker(): SendBlocker | null {
  const { settingsStore, syncStore } = useServices();
  const connectionType = useStore(syncStore, (state) => state.connectionType);
  const isWifiOnly = useStore(settingsStore, (state) => state.isWifiOnly);
  if (connectionType === 'none') {
    return 'offline';
  }
  return isWifiOnly && connectionType === 'cellular' ? 'wifi_only' : null;
}
