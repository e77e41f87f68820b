import { listQueueItems } from '@db/repositories/queueRepository';
import { AGENT, PIN } from '@dev/testing/builders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { NearbyPlace } from '@models/place';
import { savePlace } from './savePlace';

const PLACE: NearbyPlace = {
  placeId: 'place-1',
  name: 'Bisi Couture',
  ...PIN,
  category: 'tailoring',
  address: '',
  phone: null,
  distanceM: 0,
  providerId: null,
};

it('gives a place the same provider id on two agents’ phones', async () => {
  const { phone } = await setUpPhone();
  const { phone: colleaguePhone } = await setUpPhone({ account: { ...AGENT, id: 'agent-2' } });

  expect(await savePlace(phone.agent, PLACE)).toBe(await savePlace(colleaguePhone.agent, PLACE));
});

it('gives two places different provider ids', async () => {
  const { phone } = await setUpPhone();

  expect(await savePlace(phone.agent, PLACE)).not.toBe(
    await savePlace(phone.agent, { ...PLACE, placeId: 'place-2' }),
  );
});

it('queues nothing when a place is saved again', async () => {
  const { phone } = await setUpPhone();
  await savePlace(phone.agent, PLACE);
  await phone.agent.syncEngine.sync();
  phone.controls.setState({ connectionType: 'none' });

  await savePlace(phone.agent, PLACE);

  expect(await listQueueItems(phone.agent.database.reader)).toEqual([]);
});
