import type { Route } from '@playwright/test';

import type { PackageReview } from '@models/review';
import { expect, seededLogins } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openReview } from '../support/reviewSteps';
import { test } from '../support/screenshotFixtures';
import { chooseOption, scrollToText } from '../support/trackingSteps';
import {
  markHidden,
  markInReview,
  markResubmitted,
  markRisky,
  markUploading,
} from './reviewVariants';

const BUSINESS_NAME = 'Bisi Couture';
const REVIEW_URL = /\/api\/packages\/[0-9a-f-]{36}$/;

function respondWith(json: object, status = 200): (route: Route) => Promise<void> {
  return (route) => route.fulfill({ json, status, headers: { 'Tabbas-Api': '1' } });
}

/** Opens the seeded returned package with an edited response, which leaves the seed unchanged. */
async function openVariant(phone: Phone, edit: (review: PackageReview) => void): Promise<void> {
  await phone.page.route(REVIEW_URL, async (route) => {
    const review: PackageReview = await (await route.fetch()).json();
    edit(review);
    await respondWith(review)(route);
  });
  await openReview(phone, BUSINESS_NAME);
}

async function openWithoutData(phone: Phone, handle: (route: Route) => unknown): Promise<void> {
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
  await captureScreen(phone, 'Business, consent and history');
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

  const handlersByHeading = {
    'Review package': () => undefined,
    'No signal': (route: Route) => route.abort(),
    'This package is no longer here': respondWith({ code: 'not_found' }, 404),
  };
  for (const [heading, handle] of Object.entries(handlersByHeading)) {
    const phone = await openPhone(seededLogins.reviewer);
    await openWithoutData(phone, handle);
    await expect(phone.getText(heading)).toBeVisible();
    await captureScreen(phone, heading);
  }
});
