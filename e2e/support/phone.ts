import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceState } from '@dev/fakes/deviceControls';
import type { Schemas } from '@models/apiTypes';

type Name = string | RegExp;

/** One browser page that runs the app. Its locators skip the screens beneath the current one. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Starts the app, or kills and restarts it. */
  async launch(): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 40, bottom: 16 } });
    await this.page.goto('/');
    await this.page.waitForFunction(() => window.phone?.controls);
  }

  async signIn({ agentCode, password }: Schemas['LoginRequest']): Promise<void> {
    await this.getField('Agent ID').fill(agentCode);
    await this.getField('Password').fill(password);
    await this.tapButton('Sign in');
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  setDeviceState(state: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((changes) => window.phone.controls.setState(changes), state);
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Taps the last match, which is the one in an open sheet. */
  tapButton(name: Name): Promise<void> {
    return this.getButton(name).last().click();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }
}
