import type { ApiClient } from '@api/client';
import { postPackageDecision, postPackageOpen } from '@api/endpoints/reviews';
import { hasStatus, NetworkError } from '@api/errors';
import { listPackageDetails } from '@db/repositories/packageRepository';
import { revisits } from '@db/schema/revisits';
import { PIN } from '@dev/testing/builders';
import { buildJpegPhoto } from '@dev/testing/connectedPhone';
import type { SeededRandom } from '@dev/testing/seededRandom';
import type { TestPhone } from '@dev/testing/testPhone';
import { createDraft, REQUIRED_MEDIA_KINDS } from '@dev/testing/workflows';
import type { PackageDetails, PackageState } from '@models/package';
import { logIssue } from '@services/issues/logIssue';
import { sendMessage } from '@services/messages/agentThread';
import { addPackagePhoto } from '@services/packages/editPackage';
import {
  discardDraft,
  requestVerification,
  submitPackage,
} from '@services/packages/packageLifecycle';
import { savePlace } from '@services/providers/savePlace';
import { updateProvider } from '@services/providers/saveProvider';
import { deleteRevisit, saveRevisit } from '@services/revisits/editRevisit';
import { DAY_MS, toTimestamp } from '@utils/time';
import type { AgentLedger } from './ledger';

export interface Actor {
  phone: TestPhone;
  ledger: AgentLedger;
  random: SeededRandom;
  reviewerApi: ApiClient;
}

const generateText = () => crypto.randomUUID();

async function choosePackage(
  { phone: { agent }, random }: Actor,
  ...states: PackageState[]
): Promise<PackageDetails | undefined> {
  const packages = await listPackageDetails(agent.database.reader, agent.account.id);
  return random.chooseItem(packages.filter(({ state }) => states.includes(state)));
}

async function addDraft({ phone, ledger }: Actor): Promise<void> {
  const businessName = generateText();
  const photos = await Promise.all(
    REQUIRED_MEDIA_KINDS.map((kind) => buildJpegPhoto(kind, kind === 'nin_card' ? 320 : 32)),
  );
  const { providerId } = await createDraft(phone.agent, { provider: { businessName }, photos });
  ledger.businessNames.set(providerId, businessName);
  ledger.visitCounts.set(providerId, 1);
}

async function renameProvider({ phone, ledger, random }: Actor): Promise<void> {
  const providerId = random.chooseItem([...ledger.businessNames.keys()]);
  if (providerId) {
    const businessName = generateText();
    await updateProvider(phone.agent, providerId, { businessName });
    ledger.businessNames.set(providerId, businessName);
  }
}

/** Every agent saves the same place, so several devices create one provider id. */
async function saveSharedPlace({ phone }: Actor): Promise<void> {
  await savePlace(phone.agent, {
    placeId: 'shared',
    name: 'Shared place',
    ...PIN,
    category: null,
    address: '',
    phone: null,
    distanceM: 0,
    providerId: null,
  });
}

async function verifyDraft(actor: Actor): Promise<void> {
  const draft = await choosePackage(actor, 'ready');
  if (draft) {
    await requestVerification(actor.phone.agent, draft.id);
    actor.ledger.packageIds.add(draft.id);
  }
}

async function submitDraft(actor: Actor): Promise<void> {
  const draft = await choosePackage(actor, 'ready');
  if (draft) {
    const { packageIds, photoDigests, submissionCounts } = actor.ledger;
    await submitPackage(actor.phone.agent, draft.id);
    packageIds.add(draft.id);
    submissionCounts.set(draft.id, (submissionCounts.get(draft.id) ?? 0) + 1);
    photoDigests.set(
      draft.id,
      draft.media.map((photo) => photo.sha256),
    );
  }
}

async function discardUnsubmittedDraft(actor: Actor): Promise<void> {
  const draft = await choosePackage(actor, 'ready');
  if (draft && !actor.ledger.submissionCounts.has(draft.id)) {
    await discardDraft(actor.phone.agent, draft.id);
    actor.ledger.packageIds.delete(draft.id);
  }
}

async function fixReturnedPackage(actor: Actor): Promise<void> {
  const returnedPackage = await choosePackage(actor, 'returned');
  if (returnedPackage) {
    for (const { id } of returnedPackage.media.filter(({ kind }) => kind === 'nin_card')) {
      actor.ledger.retakenMediaIds.add(id);
    }
    await addPackagePhoto(actor.phone.agent, returnedPackage.id, await buildJpegPhoto('nin_card'));
    await submitDraft(actor);
  }
}

async function reviewPackage(actor: Actor): Promise<void> {
  const submittedPackage = await choosePackage(actor, 'submitted', 'in_review');
  const isApproval = actor.random.generateFraction() < 0.4;
  try {
    if (submittedPackage) {
      await postPackageOpen(actor.reviewerApi, submittedPackage.id);
      await postPackageDecision(
        actor.reviewerApi,
        submittedPackage.id,
        isApproval
          ? { decision: 'approved' }
          : { decision: 'returned', reason: 'NIN blurred', steps: ['documents'] },
      );
    }
  } catch (error) {
    // The package may be decided already or lack photos, and a restart closes idle connections.
    if (!hasStatus(error, 409) && !(error instanceof NetworkError)) {
      throw error;
    }
  }
}

async function addRevisit({ phone, ledger, random }: Actor): Promise<void> {
  const providerId = random.chooseItem([...ledger.businessNames.keys()]);
  if (providerId) {
    const dueAt = toTimestamp(Date.now() + 2 * DAY_MS);
    const { revisit } = await saveRevisit(phone.agent, {
      providerId,
      dueAt,
      reason: generateText(),
      isInCalendar: false,
    });
    ledger.revisitIds.add(revisit.id);
  }
}

async function removeRevisit({ phone, ledger, random }: Actor): Promise<void> {
  const revisit = random.chooseItem(await phone.agent.database.reader.select().from(revisits));
  if (revisit) {
    await deleteRevisit(phone.agent, revisit);
    ledger.revisitIds.delete(revisit.id);
  }
}

async function addIssue({ phone, ledger }: Actor): Promise<void> {
  const photo = await buildJpegPhoto('issue');
  const issueId = await logIssue(phone.agent, {
    type: 'other',
    text: generateText(),
    providerId: null,
    photo,
  });
  ledger.issueDigests.set(issueId, await phone.agent.device.crypto.computeSha256(photo.content));
}

async function addMessage({ phone, ledger }: Actor): Promise<void> {
  const body = generateText();
  await sendMessage(phone.agent, body);
  ledger.messageBodies.push(body);
}

async function toggleConnection({ phone: { controls } }: Actor): Promise<void> {
  controls.setState(({ connectionType }) => ({
    connectionType: connectionType === 'none' ? 'cellular' : 'none',
  }));
}

function retrySync({ phone }: Actor): Promise<void> {
  phone.controls.setState({ connectionType: 'cellular' });
  return phone.agent.syncEngine.sync({ ignoreBackoff: true });
}

function relaunchApp({ phone }: Actor): Promise<void> {
  return phone.relaunch();
}

const WEIGHTED_ACTIONS: [action: (actor: Actor) => Promise<void>, weight: number][] = [
  [addDraft, 4],
  [renameProvider, 2],
  [saveSharedPlace, 1],
  [verifyDraft, 2],
  [submitDraft, 4],
  [discardUnsubmittedDraft, 1],
  [fixReturnedPackage, 4],
  [reviewPackage, 5],
  [addRevisit, 2],
  [removeRevisit, 1],
  [addIssue, 1],
  [addMessage, 2],
  [toggleConnection, 2],
  [retrySync, 6],
  [relaunchApp, 2],
];

/** Each action appears as often as its weight. */
export const ACTIONS = WEIGHTED_ACTIONS.flatMap(([action, weight]) =>
  Array.from({ length: weight }, () => action),
);
