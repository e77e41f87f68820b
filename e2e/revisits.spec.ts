import { PIN } from '@dev/testing/builders';
import { addProvider } from '@dev/testing/workflows';
import { offsetCoordinates } from '@models/geometry';
import { saveRevisit } from '@services/revisits/editRevisit';
import { getCurrentTimestamp } from '@utils/time';
import { chooseOption } from './support/commonSteps';
import { expect, test } from './support/fixtures';
import { chooseProvider, listCalendarEvents, sendProvider } from './support/operationsSteps';

test('an agent manages a revisit without signal', async ({
  openHeadlessAgent,
  openPhone,
  team,
}) => {
  await sendProvider(await openHeadlessAgent(team.agent));
  const phone = await openPhone(team.agent);
  await phone.openTab('Revisits');
  await expect(phone.getText('No revisits planned')).toBeVisible();
  await phone.setDeviceState({ connectionType: 'none' });

  await test.step('scheduling it creates a calendar event', async () => {
    await phone.tapButton('Schedule a revisit');
    await chooseProvider(phone, 'Kings Cut Barbers');
    await chooseOption(phone, 'Tomorrow morning');
    await chooseOption(phone, 'Owner was away');
    await phone.page.getByRole('switch', { name: 'Add to phone calendar' }).click();
    await phone.tapButton('Save revisit');
    await expect(phone.getButton('Kings Cut Barbers Owner was away 09:00')).toBeVisible();
    expect(await listCalendarEvents(phone)).toMatchObject([
      { title: 'Revisit: Kings Cut Barbers' },
    ]);
  });

  await test.step('rescheduling it moves the event', async () => {
    await phone.tapButton(/^Kings Cut Barbers/);
    await phone.tapButton('Edit or reschedule');
    await chooseOption(phone, 'Tomorrow afternoon');
    await phone.tapButton('Save revisit');
    await expect(phone.getButton('Kings Cut Barbers Owner was away 14:00')).toBeVisible();
    expect(await listCalendarEvents(phone)).toMatchObject([
      { startAt: expect.stringContaining('T13:00') },
    ]);
  });

  await test.step('marking it done can be undone', async () => {
    await phone.page.getByRole('checkbox').click();
    await expect(phone.getButton(/^Kings Cut Barbers/)).toBeHidden();
    await phone.tapButton('Undo');
    await expect(phone.getButton(/^Kings Cut Barbers/)).toBeVisible();
  });

  await test.step('deleting it removes the event', async () => {
    await phone.tapButton(/^Kings Cut Barbers/);
    await phone.tapButton('Delete');
    await expect(phone.getText('Delete this revisit?')).toBeVisible();
    await phone.tapButton('Delete');
    await expect(phone.getText('No revisits planned')).toBeVisible();
    await expect.poll(() => listCalendarEvents(phone)).toEqual([]);
  });
});

test('an agent follows a day route without signal', async ({
  openHeadlessAgent,
  openPhone,
  team,
}) => {
  const secondDevice = await openHeadlessAgent(team.agent);
  const addProviderNorth = (businessName: string, northM: number) =>
    addProvider(secondDevice, { businessName, ...offsetCoordinates(PIN, northM, 0) });
  await addProviderNorth('Ade Plumbing', 900);
  await addProviderNorth('Sani Electricals', 400);
  await saveRevisit(secondDevice, {
    providerId: await addProviderNorth('Emeka Auto Works', 100),
    dueAt: getCurrentTimestamp(),
    reason: 'Collect documents',
    isInCalendar: false,
  });
  await secondDevice.syncEngine.sync();
  const phone = await openPhone(team.agent);
  await expect(phone.getText('Collect documents · 100 m')).toBeVisible();
  await phone.setDeviceState({ connectionType: 'none' });

  await test.step('picked prospects follow the revisit in distance order', async () => {
    await phone.tapButton('Plan route');
    await phone.tapButton('Add stops');
    await phone.page.getByRole('checkbox', { name: 'Ade Plumbing' }).click();
    await phone.page.getByRole('checkbox', { name: 'Sani Electricals' }).click();
    await phone.tapButton('Done');
    await expect(phone.getButton('2 Sani Electricals 300 m from stop 1')).toBeVisible();
    await expect(phone.getButton('Stop 3: Ade Plumbing')).toBeVisible();
    await expect(phone.getText('900 m')).toBeVisible();
  });

  await test.step('a check-in completes the first stop', async () => {
    await phone.tapButton('Check in at Emeka Auto Works');
    await expect(phone.getText('Checked in')).toBeVisible();
    await phone.tapButton('Done');
    await expect(phone.getText('1 of 3 stops done')).toBeVisible();
  });

  await test.step('the route survives a relaunch', async () => {
    await phone.launch();
    await phone.tapButton('Plan route');
    await expect(phone.getButton('Check in at Sani Electricals')).toBeVisible();
  });
});
