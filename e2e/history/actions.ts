/** Agent and reviewer actions against the real server. Each updates the expected counts. */
import type { ApiClient } from '@api/client';
import {
  fetchDeletionRequests,
  postDeletionConfirmation,
  postDeletionRequest,
} from '@api/endpoints/privacy';
import { fetchReviewQueue } from '@api/endpoints/reports';
import { putTarget } from '@api/endpoints/targets';
import { assignAgent } from '@api/endpoints/territories';
import { listUndecidedPackages } from '@db/repositories/packageSummaryRepository';
import { buildJpegPhoto } from '@dev/testing/connectedPhone';
import { reconnectAndSync } from '@dev/testing/connectivity';
import type { TestPhone } from '@dev/testing/testPhone';
import { addProvider, createDraft, REQUIRED_MEDIA_KINDS } from '@dev/testing/workflows';
import { discardDraft, reopenPackage, submitPackage } from '@services/packages/packageLifecycle';
import { getMonthKey } from '@utils/time';
import { decidePackage } from '../support/reviewerApi';

/** What the counting rules predict for one agent, computed without reading the server's figures. */
interface ExpectedCounts {
  targetCount: number | null;
  addedCount: number;
  visitedCount: number;
  submittedCount: number;
  approvedCount: number;
  approvedFirstTimeCount: number;
}

export interface SimulatedAgent {
  phone: TestPhone;
  expected: ExpectedCounts;
}

interface SimulatedPackage {
  packageId: string;
  providerId: string;
  businessName: string;
  owner: SimulatedAgent;
  wasReviewed: boolean;
  isErased: boolean;
}

export interface Simulation {
  reviewerApi: ApiClient;
  territoryIds: string[];
  packages: SimulatedPackage[];
}

/** randomIndex selects among the candidates. Resolves false when there is none. */
export type Action = (
  simulation: Simulation,
  agent: SimulatedAgent,
  randomIndex: number,
) => Promise<boolean>;

function selectItem<Item>(items: Item[], randomIndex: number): Item | undefined {
  return items[randomIndex % items.length];
}

async function listOwnPackages(
  { packages }: Simulation,
  { phone }: SimulatedAgent,
  state: 'draft' | 'returned',
): Promise<SimulatedPackage[]> {
  const summaries = await listUndecidedPackages(
    phone.agent.database.reader,
    phone.agent.account.id,
  );
  return packages.filter(({ packageId }) =>
    summaries.some((summary) => summary.id === packageId && summary.state === state),
  );
}

const addProspect: Action = async (_simulation, { phone, expected }) => {
  await addProvider(phone.agent);
  expected.addedCount += 1;
  return true;
};

const prepareDraft: Action = async ({ packages }, owner) => {
  const photos = await Promise.all(REQUIRED_MEDIA_KINDS.map((kind) => buildJpegPhoto(kind)));
  const serialNumber = String(packages.length).padStart(3, '0');
  const businessName = `Simulated ${serialNumber}`;
  const ids = await createDraft(owner.phone.agent, {
    photos,
    provider: { businessName, phone: `+2348097770${serialNumber}` },
    fields: { bvn: `2277${serialNumber}4821`, nin: `7077${serialNumber}7730` },
  });
  packages.push({ ...ids, businessName, owner, wasReviewed: false, isErased: false });
  owner.expected.addedCount += 1;
  owner.expected.visitedCount += 1;
  return true;
};

const submitDraft: Action = async (simulation, agent, randomIndex) => {
  const draft = selectItem(await listOwnPackages(simulation, agent, 'draft'), randomIndex);
  if (draft) {
    await submitPackage(agent.phone.agent, draft.packageId);
    agent.expected.submittedCount += 1;
  }
  return draft !== undefined;
};

const deleteDraft: Action = async (simulation, agent, randomIndex) => {
  const draft = selectItem(await listOwnPackages(simulation, agent, 'draft'), randomIndex);
  if (draft) {
    await discardDraft(agent.phone.agent, draft.packageId);
  }
  return draft !== undefined;
};

const resubmitPackage: Action = async (simulation, agent, randomIndex) => {
  const returned = selectItem(await listOwnPackages(simulation, agent, 'returned'), randomIndex);
  if (returned) {
    await reopenPackage(agent.phone.agent, returned.packageId);
    await submitPackage(agent.phone.agent, returned.packageId);
  }
  return returned !== undefined;
};

const syncPhone: Action = async (_simulation, { phone }) => {
  await reconnectAndSync(phone);
  phone.controls.setState({ connectionType: 'none' });
  return true;
};

function createReviewAction(decision: 'approved' | 'rejected' | 'returned'): Action {
  return async ({ reviewerApi, territoryIds, packages }, _agent, randomIndex) => {
    const pages = await Promise.all(
      territoryIds.map((territoryId) => fetchReviewQueue(reviewerApi, { territoryId, offset: 0 })),
    );
    const item = selectItem(
      pages.flatMap((page) => page.items),
      randomIndex,
    );
    const submitted = packages.find(({ packageId }) => packageId === item?.id);
    if (!submitted) {
      return false;
    }
    await decidePackage(reviewerApi, submitted.packageId, decision);
    if (decision === 'approved') {
      submitted.owner.expected.approvedCount += 1;
      submitted.owner.expected.approvedFirstTimeCount += submitted.wasReviewed ? 0 : 1;
    }
    submitted.wasReviewed = true;
    return true;
  };
}

const changeTarget: Action = async ({ reviewerApi }, { phone, expected }, randomIndex) => {
  const targetCount = 1 + (randomIndex % 60);
  const month = getMonthKey(Date.now());
  await putTarget(reviewerApi, {
    month,
    collection: 'agents',
    id: phone.agent.account.id,
    targetCount,
  });
  expected.targetCount = targetCount;
  return true;
};

const reassignAgent: Action = async ({ reviewerApi, territoryIds }, { phone }, randomIndex) => {
  await assignAgent(reviewerApi, phone.agent.account.id, {
    territoryId: selectItem(territoryIds, randomIndex) ?? null,
  });
  return true;
};

const eraseProvider: Action = async ({ reviewerApi, packages }, _agent, randomIndex) => {
  const reviewed = selectItem(
    packages.filter(({ wasReviewed, isErased }) => wasReviewed && !isErased),
    randomIndex,
  );
  if (!reviewed) {
    return false;
  }
  const { providerId, businessName } = reviewed;
  await postDeletionRequest(reviewerApi, { providerId, note: null });
  const { items } = await fetchDeletionRequests(reviewerApi, {});
  const request = items.find((item) => item.businessName === businessName);
  if (!request) {
    throw new Error(`no deletion request is listed for provider ${providerId}`);
  }
  await postDeletionConfirmation(reviewerApi, request.id);
  reviewed.isErased = true;
  return true;
};

export const WEIGHTED_ACTIONS: [weight: number, action: Action][] = [
  [8, addProspect],
  [7, prepareDraft],
  [5, submitDraft],
  [1, deleteDraft],
  [4, resubmitPackage],
  [8, syncPhone],
  [4, createReviewAction('approved')],
  [1, createReviewAction('rejected')],
  [3, createReviewAction('returned')],
  [2, changeTarget],
  [1, reassignAgent],
  [1, eraseProvider],
];
