import { expect, type Locator } from '@playwright/test';

import { addProvider } from '@dev/testing/workflows';
import type { CalendarEvent } from '@device/calendar';
import type { AgentContext } from '@services/agentContext';
import type { Phone } from './phone';

/** Puts Kings Cut Barbers on the server. */
export async function sendProvider(agent: AgentContext): Promise<void> {
  await addProvider(agent);
  await agent.syncEngine.sync();
}

/** Matches the composer of either role. */
export function getComposer(phone: Phone): Locator {
  return phone.page.getByRole('textbox', { name: /^(Message operations|Write a message)$/ });
}

export async function sendThreadMessage(phone: Phone, text: string): Promise<void> {
  await getComposer(phone).fill(text);
  await phone.tapButton('Send');
  await expect(getComposer(phone)).toHaveValue('');
}

/** From any reviewer tab. Ends in the agent's thread. */
export async function startThread(phone: Phone, agentName: string): Promise<void> {
  await phone.openTab('Messages');
  await phone.tapButton('New message');
  await phone.getField('Name, agent ID or territory').fill(agentName);
  await phone.page.getByRole('dialog').getByRole('button', { name: agentName }).click();
}

/** Fills the provider field of the revisit form or the issue form. */
export async function chooseProvider(phone: Phone, businessName: string): Promise<void> {
  await phone.tapButton(/Choose a provider$/);
  await phone.getField('Name, phone or street').fill(businessName);
  await phone.page.getByRole('dialog').getByRole('button', { name: businessName }).click();
}

export async function addIssuePhoto(phone: Phone): Promise<void> {
  await phone.tapButton('Add a photo');
  await phone.tapButton('Take photo');
  await phone.tapButton('Use photo');
  await expect(phone.getButton('Remove')).toBeVisible();
}

export function listCalendarEvents(phone: Phone): Promise<CalendarEvent[]> {
  return phone.page.evaluate(() => Object.values(window.phone.controls.getState().calendarEvents));
}
