import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';

/** An offset in pixels from the centre of the editor's map. */
type MapOffset = [x: number, y: number];

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function resolveOffset(phone: Phone, [x, y]: MapOffset): Promise<[number, number]> {
  const center = await getCenter(phone.getField('Map for drawing the outline'));
  return [center.x + x, center.y + y];
}

export async function addOutlinePoints(phone: Phone, offsets: MapOffset[]): Promise<void> {
  const handles = phone.getButton(/^Point \d+$/);
  for (const offset of offsets) {
    const handleCount = await handles.count();
    await phone.page.mouse.click(...(await resolveOffset(phone, offset)));
    await expect(handles).toHaveCount(handleCount + 1);
  }
}

export async function dragBy(phone: Phone, target: Locator, [dx, dy]: MapOffset): Promise<void> {
  const { x, y } = await getCenter(target);
  const { mouse } = phone.page;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + dx, y + dy, { steps: 8 });
  await mouse.up();
}

/** Chooses the first result in the open "Go to a place" sheet. */
export async function choosePlace(phone: Phone, searchText: string, result: RegExp): Promise<void> {
  await phone.getField('Town or coordinates').fill(searchText);
  await phone.page.getByRole('dialog').getByRole('button', { name: result }).first().click();
  await expect(phone.getField('Town or coordinates')).toBeHidden();
}

export async function saveOutline(phone: Phone, name: string): Promise<void> {
  await phone.getField('Territory name').fill(name);
  await phone.tapButton('Save');
}

/** Opens a territory from the list. */
export async function openTerritory(phone: Phone, name: string): Promise<void> {
  await phone.getField('Territory or agent').fill(name);
  await phone.tapButton(new RegExp(`^${name} \\d+ provider`));
  await expect(phone.getButton('Edit territory')).toBeVisible();
}
