import { buildMessage } from '@dev/testing/operationsBuilders';
import { countCharacters, listFirstMessageIdsOfDays, type Message } from './message';

function listDayStarts(timestamps: string[]): string[] {
  const messages = timestamps.map((sentAt): Message => ({
    ...buildMessage({ id: sentAt, sentAt }),
    syncState: 'sent',
  }));
  return [...listFirstMessageIdsOfDays(messages)];
}

it('counts an emoji as one character, as the server does', () => {
  expect(countCharacters('🙏🙏')).toBe(2);
});

it('starts a day at midnight in Lagos', () => {
  const timestamps = ['2027-01-19T08:00:00Z', '2027-01-19T22:59:00Z', '2027-01-19T23:00:00Z'];

  expect(listDayStarts(timestamps)).toEqual(['2027-01-19T08:00:00Z', '2027-01-19T23:00:00Z']);
});

it('starts no day for a message that a wrong clock dates in the past', () => {
  const timestamps = ['2027-01-19T08:00:00Z', '1970-01-01T00:00:00Z'];

  expect(listDayStarts(timestamps)).toEqual(['2027-01-19T08:00:00Z']);
});
