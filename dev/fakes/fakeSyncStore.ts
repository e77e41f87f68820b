import type { Schemas } from '@models/apiTypes';
import { buildPushedRecord, RECORD_TABLES } from './fakeRecords';

type ChangeSet = Required<Schemas['ChangeSet']>;
type TableName = keyof ChangeSet;
type PushItem = Schemas['PushItem'];

interface Entry {
  table: TableName;
  row: object;
  changeSeq: number;
}

/** Stores rows in change order and compares package versions. It validates no payload field. */
export class FakeSyncStore {
  private readonly account: Schemas['AccountRecord'];
  private entries = new Map<string, Entry>();
  private statusesByItemId = new Map<string, Schemas['PushStatus']>();
  private changeSeq = 0;
  private epoch = 1;

  constructor(account: Schemas['AccountRecord']) {
    this.account = account;
  }

  /** Writes rows as another device or a reviewer would. */
  save(changes: Schemas['ChangeSet']): void {
    for (const [table, rows] of Object.entries(changes) as [TableName, object[]][]) {
      for (const row of rows) {
        this.changeSeq += 1;
        const key = `${table}/${'id' in row ? row.id : 'month' in row ? row.month : this.changeSeq}`;
        this.entries.delete(key);
        this.entries.set(key, { table, row, changeSeq: this.changeSeq });
      }
    }
  }

  listRows<Name extends TableName>(table: Name): ChangeSet[Name] {
    return [...this.entries.values()]
      .filter((entry) => entry.table === table)
      .map((entry) => entry.row) as ChangeSet[Name];
  }

  /** Returns a function that restores the current contents under a new epoch. */
  createBackup(): () => void {
    const snapshot = {
      entries: new Map(this.entries),
      statusesByItemId: new Map(this.statusesByItemId),
      changeSeq: this.changeSeq,
    };
    return () => Object.assign(this, snapshot, { epoch: this.epoch + 1 });
  }

  pull(since: string, limit: number): Schemas['PullResponse'] {
    const [cursorEpoch, cursorSeq = 0] = since.split('.').map(Number);
    const isRestart = cursorEpoch !== this.epoch;
    const startSeq = isRestart ? 0 : cursorSeq;
    const newEntries = [...this.entries.values()].filter((entry) => entry.changeSeq > startSeq);
    const page = newEntries.slice(0, limit);
    const changes: Partial<Record<TableName, object[]>> = {};
    for (const { table, row } of page) {
      (changes[table] ??= []).push(row);
    }
    return {
      epoch: String(this.epoch),
      cursor: `${this.epoch}.${page.at(-1)?.changeSeq ?? startSeq}`,
      hasMore: newEntries.length > limit,
      isRestart,
      operator: isRestart ? { name: 'Example Services Ltd', contact: 'privacy@example.com' } : null,
      changes: changes as Schemas['ChangeSet'],
    };
  }

  push(request: Schemas['PushRequest']): Schemas['PushResponse'] {
    const epoch = String(this.epoch);
    const items = (request.epoch ?? epoch) === epoch ? request.items : [];
    const results = items.map((item) => {
      const status = this.statusesByItemId.get(item.id) ?? this.applyItem(item);
      this.statusesByItemId.set(item.id, status);
      const entry = this.entries.get(`${RECORD_TABLES[item.entity]}/${item.entityId}`);
      return {
        id: item.id,
        status,
        error: null,
        current: entry ? { [entry.table]: [entry.row] } : {},
      };
    });
    return { epoch, results };
  }

  private applyItem(item: PushItem): Schemas['PushStatus'] {
    if (item.op === 'upsert' && !item.payload) {
      return 'refused';
    }
    const table = RECORD_TABLES[item.entity];
    const key = `${table}/${item.entityId}`;
    const storedRow = this.entries.get(key)?.row;
    if (table === 'packages' && storedRow && isStale(item, storedRow as Schemas['PackageRecord'])) {
      return 'stale';
    }
    if (item.op === 'delete') {
      this.entries.delete(key);
    } else if (table) {
      this.save({
        [table]: [buildPushedRecord(item, storedRow, this.account, this.changeSeq + 1)],
      });
    }
    return 'applied';
  }
}

function isStale(item: PushItem, stored: Schemas['PackageRecord']): boolean {
  if (item.op === 'delete') {
    return stored.submittedAt !== null;
  }
  return (item.version ?? 0) <= stored.version || !['draft', 'returned'].includes(stored.state);
}
