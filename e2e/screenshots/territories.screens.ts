import type { Route } from '@playwright/test';

import type { Schemas } from '@models/apiTypes';
import { scrollToText } from '../support/commonSteps';
import { expect, seededLogins } from '../support/fixtures';
import { editResponse, respondWith, respondWithEmptyPage } from '../support/routeHandlers';
import { test } from '../support/screenshotFixtures';
import {
  addOutlinePoints,
  choosePlace,
  dragBy,
  openTerritory,
  saveOutline,
} from '../support/territorySteps';

const LONG_NAME = 'Ọ̀yọ́ Aláàfin àti Ƙofar Ɗan Agundi Market';
const TERRITORY_LIST_URL = /\/api\/territories\?/;
const TERRITORY_COUNTS_URL = '**/api/territories/counts';
const TERRITORY_DETAIL_URL = /\/api\/territories\/[0-9a-f-]{36}$/;

async function overrideFields(route: Route, getFields: (body: Record<string, object>) => object) {
  // Always reads, so that a save leaves the seeded data as it is.
  const response = await route.fetch({ method: 'GET', postData: '' });
  const body = await response.json();
  await respondWith({ ...body, ...getFields(body) })(route);
}

/** Removes the territories of other tests, which all have the same outline over Yaba. */
const omitTestTerritories = editResponse<Schemas['TerritoryOutlines']>((outlines) => {
  outlines.items = outlines.items.filter(({ name }) => !name.startsWith('Zone '));
});

test('territories', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await phone.openTab('Territories');
  await expect(phone.getButton(/^Ikeja/)).toBeVisible();
  await captureScreen(phone, 'List');
  await openTerritory(phone, 'Yaba');
  await captureScreen(phone, 'Detail');
  await scrollToText(phone, 'Progress');
  await captureScreen(phone, 'Progress and check-ins');
  await phone.tapButton('Assign agent');
  await captureScreen(phone, 'Assign agent');
  await phone.tapButton(/Now in Ikeja/);
  await captureScreen(phone, 'Confirm a move');
  await phone.tapButton('Cancel');
  await phone.page.keyboard.press('Escape');
  await phone.tapButton('Move Amaka Okafor');
  await captureScreen(phone, 'Move agent');
  await phone.page.keyboard.press('Escape');

  await phone.tapButton('Open the full map');
  await captureScreen(phone, 'Providers on the map');
  await phone.tapButton('Zoom in');
  await phone.tapButton('Zoom in');
  await captureScreen(phone, 'Zoomed in');
  await phone.tapButton('Show the list');
  await captureScreen(phone, 'Providers');
  await phone.getField('Business name').fill('zzz');
  await expect(phone.getText('No providers match')).toBeVisible();
  await captureScreen(phone, 'No provider matches');
  await phone.getField('Business name').fill('Bisi Couture');
  await phone.tapButton(/^Bisi Couture/);
  await expect(phone.getText('Packages')).toBeVisible();
  await captureScreen(phone, 'Provider');
  await scrollToText(phone, 'Packages');
  await captureScreen(phone, 'Packages and visits');
});

test('territory editor', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await phone.page.route('**/api/territories/outlines', omitTestTerritories);
  await phone.openTab('Territories');
  await phone.tapButton('New territory');
  await expect(phone.getButton(/^Lagos$/)).toBeVisible();
  await captureScreen(phone, 'Go to a place');
  await phone.getField('Town or coordinates').fill('3.38, 6.51');
  await captureScreen(phone, 'Swapped coordinates');
  await phone.page.keyboard.press('Escape');
  await captureScreen(phone, 'Nigeria');
  await dragBy(phone, phone.getField('Map for drawing the outline'), [105, -45]);
  await phone.tapButton('Zoom in');
  await phone.tapButton('Zoom in');
  await phone.tapButton('Zoom in');
  await captureScreen(phone, 'South-west');

  await phone.tapButton('Go to a place');
  await choosePlace(phone, 'Mushin', /^Mushin/);
  await addOutlinePoints(phone, [
    [-100, -110],
    [90, -120],
  ]);
  await phone.tapButton('Save');
  await captureScreen(phone, 'Too few points');
  await phone.getField('Territory name').fill('Yaba');
  await addOutlinePoints(phone, [
    [-90, 60],
    [120, 110],
  ]);
  await captureScreen(phone, 'Crossing');
  await phone.tapButton('Undo');
  await phone.tapButton('Undo');
  await addOutlinePoints(phone, [
    [120, 110],
    [-90, 60],
  ]);
  await phone.tapButton('Save');
  await expect(phone.getText(/already has this name/)).toBeVisible();
  await captureScreen(phone, 'Overlap and a taken name');
  await phone.tapButton('Back');
  await phone.tapButton('Discard');

  await openTerritory(phone, 'Yaba');
  await phone.tapButton('Edit territory');
  await phone.tapButton('Point 2');
  await captureScreen(phone, 'Edit');
  const proposedMoves = [{ sourceName: LONG_NAME, destinationName: 'Surulere', providerCount: 12 }];
  await phone.page.route(TERRITORY_DETAIL_URL, (route) =>
    overrideFields(route, () => ({ name: LONG_NAME, proposedMoves })),
  );
  await saveOutline(phone, LONG_NAME);
  await expect(phone.getButton('Not now')).toBeVisible();
  await captureScreen(phone, 'Move providers');
  await phone.tapButton('Not now');
  await captureScreen(phone, 'Providers left to move');
});

test('territory states', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  const { page } = phone;
  const pendingRoutes: Route[] = [];
  await page.route(TERRITORY_COUNTS_URL, (route) => route.abort());
  await page.route(TERRITORY_LIST_URL, (route) => pendingRoutes.push(route));
  await phone.openTab('Territories');
  await captureScreen(phone, 'Loading');
  await pendingRoutes.pop()?.abort();
  await expect(phone.getText('No signal')).toBeVisible();
  await captureScreen(phone, 'Offline');
  await page.route(TERRITORY_LIST_URL, respondWithEmptyPage);
  await page.route(TERRITORY_COUNTS_URL, (route) =>
    overrideFields(route, () => ({ territoryCount: 0, agentCount: 0 })),
  );
  await phone.tapButton('Retry');
  await expect(phone.getText('No territories yet')).toBeVisible();
  await captureScreen(phone, 'Empty');

  await page.unrouteAll();
  await phone.setDeviceState({ connectionType: 'cellular' });
  await phone.getField('Territory or agent').fill('zzz');
  await expect(phone.getText('No territories match')).toBeVisible();
  await captureScreen(phone, 'No results');
  await page.route('**/api/providers/*', (route) =>
    overrideFields(route, ({ provider }) => ({
      provider: { ...provider, businessName: LONG_NAME, deletionRequested: true },
      packages: [],
      visits: [],
    })),
  );
  await openTerritory(phone, 'Yaba');
  await phone.tapButton(/from the pin/);
  await expect(phone.getText('Deletion requested')).toBeVisible();
  await captureScreen(phone, 'Hidden provider');
  await phone.tapButton('Back');
  await page.route('**/api/providers/*', respondWith({ code: 'erased' }, 410));
  await phone.tapButton(/from the pin/);
  await expect(phone.getText(/no longer available/)).toBeVisible();
  await captureScreen(phone, 'Erased provider');
  await phone.tapButton('Back');
  await scrollToText(phone, 'Assignment history');
  await captureScreen(phone, 'Assignment history');
  await phone.tapButton('Back');

  await page.route(TERRITORY_DETAIL_URL, (route) =>
    overrideFields(route, () => ({
      agents: [],
      providerCounts: { prospect: 0, inProgress: 0, onboarded: 0, rejected: 0 },
      providerPins: { items: [], hasMore: false },
      recentVisits: [],
      assignments: [],
    })),
  );
  await openTerritory(phone, 'Ikeja');
  await captureScreen(phone, 'New territory');
});

test('territory limits', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  const { page } = phone;
  await page.route(TERRITORY_COUNTS_URL, (route) =>
    overrideFields(route, () => ({
      unassignedAgentCount: 14,
      unassignedAgentNames: ['Sani Bello', 'Uche Obi'],
    })),
  );
  await page.route(/\/candidate-agents/, (route) =>
    overrideFields(route, () => ({ nextOffset: 30 })),
  );
  await page.route(/\/provider-pins/, (route) => overrideFields(route, () => ({ hasMore: true })));
  await phone.openTab('Territories');
  await expect(phone.getText(/and 12 more/)).toBeVisible();
  await captureScreen(phone, 'Unassigned agents');
  await openTerritory(phone, 'Yaba');
  await phone.tapButton('Assign agent');
  await expect(phone.getText('Search to find the others.')).toBeVisible();
  await captureScreen(phone, 'More agents');
  await page.keyboard.press('Escape');
  await phone.tapButton('Open the full map');
  await expect(phone.getText(/^The map shows/)).toBeVisible();
  await captureScreen(phone, 'More pins');
  await phone.getField('Business name').fill('zzz');
  await expect(phone.getText('No providers match')).toBeVisible();
  await captureScreen(phone, 'No pin matches');
});
