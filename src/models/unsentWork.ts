import type { QueueGroup } from './queueSummary';

const UNSENT_WORK_KINDS = ['package', 'draft', 'provider', 'issue', 'message'] as const;

export type UnsentWorkKind = (typeof UNSENT_WORK_KINDS)[number];

/** Work that exists only on this phone. */
export interface UnsentWork {
  kind: UnsentWorkKind;
  count: number;
}

function getWorkKind({ kind, items }: QueueGroup): UnsentWorkKind {
  const hasPackageItem = items.some(({ entity }) => entity === 'package' || entity === 'media');
  return kind === 'provider' && hasPackageItem ? 'package' : kind;
}

/** Omits the kinds whose count is 0. */
export function summarizeUnsentWork(groups: QueueGroup[], draftCount: number): UnsentWork[] {
  return UNSENT_WORK_KINDS.map((kind) => ({
    kind,
    count:
      kind === 'draft' ? draftCount : groups.filter((group) => getWorkKind(group) === kind).length,
  })).filter(({ count }) => count > 0);
}
