/** A draft can name a provider. A reviewer has no encrypted database, so theirs is in the keychain. */
import { storedMessageDraft } from '@db/repositories/messageRepository';
import type { KeyValueStorage } from '@device/storage';
import type { Session } from '@services/session/openSession';

interface DraftStorage {
  load(): Promise<string>;
  save(text: string): Promise<void>;
}

export function createDraftStorage(
  { account, agent }: Session,
  secureStorage: KeyValueStorage,
  threadId: string,
): DraftStorage {
  if (agent) {
    const { database } = agent;
    return {
      load: () => storedMessageDraft.read(database.reader),
      save: (text) =>
        database.transact((transaction) => storedMessageDraft.write(transaction, text)),
    };
  }
  const key = `messageDraft.${account.id}.${threadId}`;
  return {
    load: async () => (await secureStorage.getItem(key)) ?? '',
    save: (text) => (text ? secureStorage.setItem(key, text) : secureStorage.removeItem(key)),
  };
}
