import type { Schemas } from '@models/apiTypes';
import type { PackageReview } from '@models/review';
import { chooseOption, scrollToText } from '../support/commonSteps';
import { expect, seededLogins } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openReview } from '../support/reviewSteps';
import {
  editFirstItem,
  editResponse,
  leavePending,
  respondWith,
  respondWithEmptyPage,
  respondWithServerError,
  type RouteHandler,
} from '../support/routeHandlers';
import { test } from '../support/screenshotFixtures';
import {
  fillPortfolio,
  markHidden,
  markInReview,
  markResubmitted,
  markRisky,
  markUploading,
} from './reviewVariants';

const BUSINESS_NAME = 'Bisi Couture';
const LONG_BUSINESS_NAME = 'Ọláyínká Ọ̀ṣúndáre Aṣọ-Òkè and Bridal Couture';
const LONG_AGENT_NAME = 'Olúwadámilọ́lá Adéṣànyà-Ɗanjuma';
const LONG_TERRITORY_NAME = 'Ọ̀yọ́ Aláàfin àti Ƙofar Ɗan Agundi';
const REVIEW_URL = /\/api\/packages\/[0-9a-f-]{36}$/;

/** Opens the seeded returned package with an edited response, which leaves the seed unchanged. */
async function openVariant(phone: Phone, edit: (review: PackageReview) => void): Promise<void> {
  await phone.page.route(REVIEW_URL, editResponse(edit));
  await openReview(phone, BUSINESS_NAME);
}

async function openWithoutData(phone: Phone, handle: RouteHandler): Promise<void> {
  await phone.page.route(REVIEW_URL, handle);
  await phone.tapButton('Search');
  await phone.getField('Name, phone or agent').fill(BUSINESS_NAME);
  await phone.tapButton(/^Bisi Couture/);
}

test('review package', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await openVariant(phone, markInReview);
  await captureScreen(phone, 'In review');
  await scrollToText(phone, 'Check-in');
  await captureScreen(phone, 'Check-in and portfolio');
  await scrollToText(phone, 'Business');
  await captureScreen(phone, 'Business');
  await scrollToText(phone, 'Consent');
  await captureScreen(phone, 'Consent, agent and history');
  await phone.tapButton('NIN card');
  await expect(phone.getButton('Rotate')).toBeVisible();
  await captureScreen(phone, 'Photo viewer');
  await phone.page.route(/thumbnail=false/, (route) => route.abort());
  await chooseOption(phone, 'Profile photo');
  await phone.tapButton('Rotate');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'Rotated, without signal');
  await phone.tapButton('Close');

  await phone.tapButton('Approve');
  await captureScreen(phone, 'Approve');
  await phone.page.route('**/decision', (route) => route.abort());
  await phone.tapButton('Approve');
  await expect(phone.getText(/^This needs a connection/)).toBeVisible();
  await captureScreen(phone, 'Decision not saved');
  await phone.page.route('**/decision', respondWith({}));
  await phone.tapButton('Approve');
  await expect(phone.getButton('Review next')).toBeVisible();
  await captureScreen(phone, 'Approved, with the next package');
});

test('review problems', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await phone.page.route('**/presence', respondWith({ names: ['Ngozi Eze'] }));
  await openVariant(phone, markRisky);
  await captureScreen(phone, 'Risk signals');
  await scrollToText(phone, 'BVN');
  await captureScreen(phone, 'Mismatch and error');
  await phone.tapButton('Approve');
  await captureScreen(phone, 'Approve despite results');
  await phone.tapButton('Cancel');
  await phone.tapButton('Reject');
  await expect(phone.getField('Reason')).toBeVisible();
  await phone.tapButton('Reject');
  await captureScreen(phone, 'Reject without a reason');
  await phone.tapButton('Cancel');
  await phone.tapButton('Return');
  await chooseOption(phone, 'Unreadable document');
  await captureScreen(phone, 'Return');
  await phone.page.route('**/decision', respondWith({}));
  await phone.page.route('**/next', respondWith({ package: null }));
  await phone.tapButton('Return');
  await expect(phone.getText('Nothing else is ready')).toBeVisible();
  await captureScreen(phone, 'Returned, with an empty queue');
});

test('review states', async ({ openPhone, captureScreen }) => {
  const edits = {
    'Returned earlier': () => undefined,
    Resubmission: markResubmitted,
    'Photos still arriving': markUploading,
    'Deletion requested': markHidden,
  };
  for (const [label, edit] of Object.entries(edits)) {
    const phone = await openPhone(seededLogins.reviewer);
    await openVariant(phone, edit);
    await captureScreen(phone, label);
  }

  const handlersByHeading: Record<string, RouteHandler> = {
    'Review package': leavePending,
    'No signal': (route) => route.abort(),
    'This did not load': respondWithServerError,
    'This package is no longer here': respondWith({ code: 'not_found' }, 404),
  };
  for (const [heading, handle] of Object.entries(handlersByHeading)) {
    const phone = await openPhone(seededLogins.reviewer);
    await openWithoutData(phone, handle);
    await expect(phone.getText(heading)).toBeVisible();
    await captureScreen(phone, heading);
  }
});

test('review limits', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await phone.page.route(/\/api\/.*~\d+/, (route) =>
    route.continue({ url: route.request().url().replace(/~\d+/, '') }),
  );
  await openVariant(phone, fillPortfolio);
  await scrollToText(phone, 'Portfolio');
  await captureScreen(phone, '20 photos');
  await phone.tapButton(/^12\. /);
  await expect(phone.getButton('Rotate')).toBeVisible();
  await captureScreen(phone, '20 photos in the viewer');
  await phone.tapButton('Close');

  const names = {
    businessName: LONG_BUSINESS_NAME,
    agentName: LONG_AGENT_NAME,
    territoryName: LONG_TERRITORY_NAME,
  };
  await phone.page.route(
    /\/api\/(review-queue|search\/packages)\?/,
    editFirstItem({ ...names, verification: 'error', riskSignalCount: 12, uploadedPhotoCount: 1 }),
  );
  await phone.page.route(
    /\/api\/progress\/.*\/agents/,
    editFirstItem({ name: LONG_AGENT_NAME, territoryName: LONG_TERRITORY_NAME }),
  );
  await phone.tapButton('Back');
  // A change of connection refetches every list.
  await phone.setDeviceState({ connectionType: 'cellular' });
  await expect(phone.getText(LONG_BUSINESS_NAME)).toBeVisible();
  await captureScreen(phone, 'Long names in search');
  await phone.tapButton('Back');
  await scrollToText(phone, 'Unread');
  await captureScreen(phone, 'Long names in the queue');
  await phone.tapButton('Targets');
  await chooseOption(phone, 'By agent');
  await scrollToText(phone, LONG_AGENT_NAME);
  await captureScreen(phone, 'Long names in Targets');
});

test('target states', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await phone.page.route(/\/api\/progress\/.*\/territories/, respondWithEmptyPage);
  await phone.tapButton('Targets');
  await expect(phone.getText('No territories yet')).toBeVisible();
  await captureScreen(phone, 'No territories');

  await phone.page.route('**/performance', leavePending);
  await chooseOption(phone, 'By agent');
  await phone.tapButton(/^Amaka Okafor/);
  await captureScreen(phone, 'Agent page, loading');
  await phone.tapButton('Back');

  await phone.page.route(
    '**/performance',
    editResponse<Schemas['AgentPerformance']>((performance) => {
      Object.assign(performance, {
        lastSyncAt: null,
        awaitingReviewCount: 0,
        months: [],
        recentVisits: [],
      });
      performance.agent.displayName = LONG_AGENT_NAME;
    }),
  );
  await phone.tapButton(/^Chinedu/);
  await expect(phone.getText('Has not synced yet')).toBeVisible();
  await captureScreen(phone, 'New agent');
});
