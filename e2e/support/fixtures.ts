import { type BrowserContext, expect, test as base } from '@playwright/test';

import accounts from '@dev/accounts.json';
import { connectPhone } from '@dev/testing/connectedPhone';
import {
  createTeam,
  type ServerEnvironment,
  type TestLogin,
  type TestTeam,
} from '@dev/testing/serverStack';
import type { TestPhone } from '@dev/testing/testPhone';
import type { Schemas } from '@models/apiTypes';
import type { AgentContext } from '@services/agentContext';
import { getClockOffsetMs, shiftClock } from './clock';
import { Phone } from './phone';

type Login = Schemas['LoginRequest'];

// Only a browser logs these: failed requests, Android's back button, and props that
// react-native-web deprecates.
const IGNORED_CONSOLE_MESSAGES =
  /Failed to load resource|WebSocket connection|BackHandler is not supported|props\.pointerEvents is deprecated|"shadow\*" style props/;

interface Fixtures {
  /** Opens a new phone, signed in if login is given. A console error or warning fails the test. */
  openPhone: (login?: Login) => Promise<Phone>;
  /** Signs an agent in on a phone without a UI, to prepare data through the real services. */
  openHeadlessAgent: (login: Login) => Promise<AgentContext>;
  /** A new agent in an empty territory, and a new reviewer. */
  team: TestTeam & { agent: TestLogin };
}

/** The accounts that have seeded data. A test that changes data uses `team` instead. */
export const seededLogins = {
  agent: accounts.find(({ role }) => role === 'agent') as Login,
  reviewer: accounts.find(({ role }) => role === 'reviewer') as Login,
};

export function getServerEnvironment(): ServerEnvironment {
  return JSON.parse(process.env.SERVER_ENVIRONMENT ?? '');
}

export const test = base.extend<Fixtures, { shiftedClock: void }>({
  shiftedClock: [
    ({}, provide) => provide(shiftClock(getClockOffsetMs())),
    { scope: 'worker', auto: true },
  ],

  async openPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];
    await provide(async (login) => {
      const context = await browser.newContext({ baseURL: process.env.PREVIEW_URL });
      contexts.push(context);
      await context.addInitScript(shiftClock, getClockOffsetMs());
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !IGNORED_CONSOLE_MESSAGES.test(message.text())
        ) {
          consoleProblems.push(message.text());
        }
      });
      const phone = new Phone(page);
      await phone.launch();
      if (login) {
        await phone.signIn(login);
      }
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },

  async openHeadlessAgent({}, provide) {
    const phones: TestPhone[] = [];
    await provide(async (login) => {
      const phone = await connectPhone(process.env.API_URL ?? '', login);
      phones.push(phone);
      return phone.agent;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },

  async team({}, provide) {
    const team = await createTeam(getServerEnvironment());
    await provide({ ...team, agent: team.agents[0] as TestLogin });
  },
});

export { expect };
