import { assignAgent } from '@api/endpoints/territories';
import { buildJpegPhoto } from '@dev/testing/connectedPhone';
import { createDraft, REQUIRED_MEDIA_KINDS } from '@dev/testing/workflows';
import type { Schemas } from '@models/apiTypes';
import { updatePackageFields } from '@services/packages/editPackage';
import { requestVerification, submitPackage } from '@services/packages/packageLifecycle';
import { scrollToText } from '../support/commonSteps';
import { completePackage, selectCategory, submitFromEditor } from '../support/editorSteps';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  addProviderManually,
  checkInAtProvider,
  startProviderPackage,
} from '../support/providerSteps';
import { connectReviewerApi } from '../support/reviewerApi';
import { test } from '../support/screenshotFixtures';

function refusePushedItems({ page }: Phone, code: string): Promise<unknown> {
  return page.route('**/sync/push', async (route) => {
    const request: Schemas['PushRequest'] = route.request().postDataJSON();
    const response = await route.fetch({ postData: { ...request, items: [] } });
    const error = { code, message: code, fields: [] };
    const results = request.items.map(({ id }) => ({ id, status: 'refused', error, current: {} }));
    await route.fulfill({ response, status: 422, json: { ...(await response.json()), results } });
  });
}

test('required actions', async ({ team, openPhone, openHeadlessAgent, captureScreen }) => {
  const otherDevice = await openHeadlessAgent(team.agent);
  const { packageId } = await createDraft(otherDevice, {
    provider: { businessName: 'Ade Plumbing' },
    photos: await Promise.all(REQUIRED_MEDIA_KINDS.map((kind) => buildJpegPhoto(kind))),
  });
  await requestVerification(otherDevice, packageId);
  await otherDevice.syncEngine.sync();

  const phone = await openPhone(team.agent);
  await phone.openTab('Packages');
  await phone.tapButton(/^Ade Plumbing/);
  await selectCategory(phone, 'Hair styling');
  await updatePackageFields(otherDevice, packageId, { fullName: 'Kingsley Obi' });
  await submitPackage(otherDevice, packageId);
  await expect(phone.getButton('Continue with the latest version')).toBeVisible();

  await phone.launch();
  await addProviderManually(phone, {
    businessName: 'Mama Nkechi Kitchen',
    phoneNumber: '+2348030000177',
  });
  await checkInAtProvider(phone);
  await startProviderPackage(phone);
  await completePackage(phone);
  await refusePushedItems(phone, 'already_submitted');
  await phone.setDeviceState({ connectionType: 'none' });
  await submitFromEditor(phone);
  await phone.tapButton('Done');
  await phone.setDeviceState({ connectionType: 'wifi' });
  await expect(phone.getText(/^Not accepted: /)).toBeVisible();
  await scrollToText(phone, 'Drafts');
  await captureScreen(phone, 'Home: refused, updated elsewhere');
  await phone.tapButton(/^Mama Nkechi/);
  await captureScreen(phone, 'Refused package');
  await phone.tapButton('Back');
  await phone.tapButton(/^Ade Plumbing/);
  await captureScreen(phone, 'Package updated elsewhere');
  await phone.tapButton('Back');
  await phone.openTab('Packages');
  await captureScreen(phone, 'Packages');

  await assignAgent(await connectReviewerApi(team.reviewer), team.agent.id, { territoryId: null });
  await phone.launch();
  await expect(phone.getText('You have no territory yet')).toBeVisible();
  await captureScreen(phone, 'No territory');
});
