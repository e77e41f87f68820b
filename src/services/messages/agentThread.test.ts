import { countUnreadMessages, loadMessageHistory } from '@db/repositories/messageRepository';
import { failWithTimeout } from '@dev/testing/faults';
import { buildMessage } from '@dev/testing/operationsBuilders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { AgentContext } from '@services/agentContext';
import { DAY_MS, MINUTE_MS } from '@utils/time';
import { markThreadRead, sendMessage } from './agentThread';

async function listBodies({ database }: AgentContext, limit = 10): Promise<string[]> {
  const { messages } = await loadMessageHistory(database.reader, limit);
  return messages.map((message) => message.body);
}

it('keeps queued messages in order when the clock jumps', async () => {
  const { phone } = await setUpPhone({
    serverRows: { messages: [buildMessage({ body: 'Question' })] },
    deviceState: { connectionType: 'none' },
  });
  const correctTime = Date.now();

  jest.setSystemTime(correctTime + 365 * DAY_MS);
  await sendMessage(phone.agent, 'First');
  jest.setSystemTime(0);
  await sendMessage(phone.agent, 'Second');
  jest.setSystemTime(correctTime);

  expect(await listBodies(phone.agent)).toEqual(['Question', 'First', 'Second']);
});

it('delivers messages in order when the earlier one has the longer backoff', async () => {
  const { phone, backend } = await setUpPhone();
  const restorePush = backend.stub('POST /sync/push', failWithTimeout);
  for (const body of ['First', 'Second']) {
    await sendMessage(phone.agent, body);
    await phone.agent.syncEngine.sync();
  }

  restorePush();
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(backend.store.listRows('messages').map(({ body }) => body)).toEqual(['First', 'Second']);
});

it('loads only the newest page of a thread', async () => {
  const messages = [1, 2, 3].map((sequence) => buildMessage({ sequence, body: `${sequence}` }));

  const { phone } = await setUpPhone({ serverRows: { messages } });

  expect(await listBodies(phone.agent, 2)).toEqual(['2', '3']);
});

it("does not count the agent's own messages as unread", async () => {
  const { phone } = await setUpPhone({ serverRows: { messages: [buildMessage()] } });
  const { account, database, syncEngine } = phone.agent;

  await sendMessage(phone.agent, 'Good morning');
  await syncEngine.sync();

  expect(await countUnreadMessages(database.reader, account.id)).toBe(1);
});

it('pushes the read position', async () => {
  const messages = [buildMessage({ sequence: 7 })];
  const { phone, backend } = await setUpPhone({ serverRows: { messages } });

  await markThreadRead(phone.agent);
  await phone.agent.syncEngine.sync();

  expect(backend.requests.find(({ route }) => route === 'POST /sync/push')?.body).toMatchObject({
    items: [{ entity: 'thread', entityId: phone.agent.account.id, payload: { readSequence: 7 } }],
  });
});
