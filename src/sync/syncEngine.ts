import { Subject } from 'rxjs';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@api/client';
import { clearBackoff } from '@db/repositories/queueRepository';
import type { NetworkMonitor } from '@device/network';
import type { SettingsState } from '@store/settingsStore';
import type { SyncState } from '@store/syncStore';
import { logUnexpectedError } from '@utils/errors';
import { convertError } from './failures';
import { pullNextPage } from './pull';
import { pushNextBatch } from './push';
import type { SyncContext } from './syncContext';
import { uploadNextPart, type UploadTracker } from './upload';

export interface SyncOptions {
  /** Attempts the items that are waiting for their next retry. */
  ignoreBackoff?: boolean;
  /** Attempts even when the OS reports no connection. */
  ignoreOffline?: boolean;
  /** Overrides "Wi-Fi only" until this sync ends. */
  allowMobileData?: boolean;
  /** Epoch milliseconds at which this sync ends, also within a request. */
  deadline?: number;
}

interface SyncEnvironment {
  network: NetworkMonitor;
  settingsStore: StoreApi<SettingsState>;
  syncStore: StoreApi<SyncState>;
}

/** Runs one sync at a time. It uses neither React nor timers, so it also runs in the background. */
export class SyncEngine {
  /** Emits when a sync has ended, with or without a failure. */
  readonly finished$ = new Subject<void>();

  private readonly context: SyncContext;
  private readonly environment: SyncEnvironment;
  private activeSync: Promise<void> | null = null;
  private options: SyncOptions = {};
  private hasPendingRequest = false;
  private isStopped = false;

  constructor(context: SyncContext, environment: SyncEnvironment) {
    const api: ApiClient = {
      request: (config) => context.api.request({ ...config, deadline: this.options.deadline }),
    };
    this.context = { ...context, api };
    this.environment = environment;
  }

  /** Resolves when the sync has ended. It never rejects: failures go to the sync store. */
  sync(options: SyncOptions = {}): Promise<void> {
    this.options = { ...this.options, ...options };
    this.hasPendingRequest = true;
    this.activeSync ??= this.servePendingRequests();
    return this.activeSync;
  }

  /** Starts no further request. The result of a request in flight is replayed later. */
  stop(): void {
    this.isStopped = true;
    this.environment.syncStore.setState({ isSyncing: false, lastError: null });
  }

  private async servePendingRequests(): Promise<void> {
    const tracker: UploadTracker = { statuses: new Map(), activeMediaIds: new Set() };
    do {
      this.hasPendingRequest = false;
      await this.runPass(tracker).catch((error: unknown) => this.reportFailure(error));
    } while (this.hasPendingRequest);
    this.options = {};
    this.activeSync = null;
    this.publishState({ isSyncing: false });
    this.finished$.next();
  }

  private async runPass(tracker: UploadTracker): Promise<void> {
    if (!(await this.canPull())) {
      return;
    }
    this.publishState({ isSyncing: true });
    if (this.options.ignoreBackoff) {
      this.options.ignoreBackoff = false;
      await this.context.database.transact(clearBackoff);
    }
    await this.pushRecords();
    await this.pullChanges();
    this.publishState({ lastError: null });
    // A pull from a restored server queues records again.
    await this.pushRecords();
    // With two uploads, one fills the link while the other waits for its response.
    await Promise.all([this.uploadPhotos(tracker), this.uploadPhotos(tracker)]);
  }

  private async pushRecords(): Promise<void> {
    let hasMore = true;
    while (hasMore && (await this.canSend())) {
      hasMore = await pushNextBatch(this.context);
    }
  }

  private async pullChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore && (await this.canPull())) {
      hasMore = await pullNextPage(this.context);
    }
  }

  /** Yields to a pending request after each part, so records and pulls never wait for photos. */
  private async uploadPhotos(tracker: UploadTracker): Promise<void> {
    while (await this.canSend()) {
      const outcome = await uploadNextPart(this.context, tracker);
      // After a failure, the next pass's pull shows whether the link or only this photo failed.
      this.hasPendingRequest ||= outcome === 'failed';
      if (outcome === 'idle' || this.hasPendingRequest) {
        return;
      }
    }
  }

  private async canPull(): Promise<boolean> {
    const connectionType = await this.environment.network.getConnectionType();
    const isOnline = connectionType !== 'none' || Boolean(this.options.ignoreOffline);
    return isOnline && !this.isStopped && Date.now() < (this.options.deadline ?? Infinity);
  }

  private async canSend(): Promise<boolean> {
    const requiresWifi =
      this.environment.settingsStore.getState().isWifiOnly && !this.options.allowMobileData;
    if (requiresWifi && (await this.environment.network.getConnectionType()) !== 'wifi') {
      return false;
    }
    return this.canPull();
  }

  private reportFailure(error: unknown): void {
    // After stop, the closed database fails the pass that was running.
    if (!this.isStopped) {
      logUnexpectedError('sync', error);
      this.publishState({ lastError: convertError(error) });
    }
  }

  private publishState(state: Partial<SyncState>): void {
    if (!this.isStopped) {
      this.environment.syncStore.setState(state);
    }
  }
}
