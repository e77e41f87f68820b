import { act, screen, userEvent } from '@testing-library/react-native';

import { buildMediaRecord, buildPhoto } from '@dev/testing/builders';
import { reconnectAndSync } from '@dev/testing/connectivity';
import { refuseEntity } from '@dev/testing/faults';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { TestPhone } from '@dev/testing/testPhone';
import { buildPackageRows, buildTimelineEvent } from '@dev/testing/trackingBuilders';
import { createDraft, createSubmission } from '@dev/testing/workflows';
import type { PackageRecord } from '@models/package';
import { reopenPackage } from '@services/packages/packageLifecycle';

const RETURNED = { state: 'returned', version: 3, reviewReason: 'NIN blurred' };

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-19T15:00:00Z')));

function setUpPackage(overrides: Partial<PackageRecord> = {}) {
  return setUpPhone({ serverRows: buildPackageRows({ Bisi: overrides }) });
}

function renderList(phone: TestPhone) {
  return renderApp(phone, 'AgentTabs', { screen: 'Packages' });
}

function renderDetail(phone: TestPhone) {
  return renderApp(phone, 'PackageDetail', { packageId: 'Bisi' });
}

describe('the list', () => {
  it("shows a draft's progress and next step", async () => {
    const { phone } = await setUpPhone();
    await createDraft(phone.agent, { photos: [buildPhoto('nin_card'), buildPhoto('signature')] });

    await renderList(phone);

    expect(await screen.findByText('Next: take the profile photo')).toBeOnTheScreen();
    expect(screen.getByText('4 of 6 steps')).toBeOnTheScreen();
  });

  it('labels a refused package as a draft, although it passes the checklist', async () => {
    const { phone, backend } = await setUpPhone();
    refuseEntity(backend, 'package', 'already_submitted');
    await createSubmission(phone.agent);
    await reconnectAndSync(phone);

    await renderList(phone);

    expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  it('says what a queued package is waiting for', async () => {
    const { phone } = await setUpPhone({ deviceState: { connectionType: 'none' } });
    await createSubmission(phone.agent);

    await renderList(phone);

    expect(await screen.findByText('Waiting for signal')).toBeOnTheScreen();
  });

  it('shows how many photos of a submitted package have been uploaded', async () => {
    const { phone } = await setUpPackage({
      media: [buildMediaRecord('signature'), buildMediaRecord('profile', { isUploaded: false })],
    });

    await renderList(phone);

    expect(await screen.findByText('1 of 2 photos')).toBeOnTheScreen();
  });

  it('discards a draft after confirmation', async () => {
    const { phone } = await setUpPhone();
    await createDraft(phone.agent);
    await renderList(phone);

    await userEvent.press(await screen.findByRole('button', { name: 'Discard draft' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(await screen.findByText('No packages yet')).toBeOnTheScreen();
  });

  it('shows a toast inside an open sheet, whose modal would cover it', async () => {
    const { phone } = await setUpPhone();
    await createDraft(phone.agent);
    await renderList(phone);
    await userEvent.press(await screen.findByRole('button', { name: 'Discard draft' }));

    act(() => phone.services.toastStore.setState({ toast: { message: 'Not saved' } }));

    const sheet = screen.getByLabelText('Discard this draft?');
    expect(sheet).toContainElement(screen.getByText('Not saved'));
  });

  it('restores a returned package when its changes are discarded', async () => {
    const { phone } = await setUpPackage(RETURNED);
    await reopenPackage(phone.agent, 'Bisi');
    await renderList(phone);

    await userEvent.press(await screen.findByRole('button', { name: 'Discard changes' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(await screen.findByRole('button', { name: 'Fix' })).toBeOnTheScreen();
  });

  it('marks a draft that another device changed as updated elsewhere', async () => {
    const { phone, backend } = await setUpPackage(RETURNED);
    await reopenPackage(phone.agent, 'Bisi');
    backend.store.save(buildPackageRows({ Bisi: { version: 4 } }));
    await phone.agent.syncEngine.sync();

    await renderList(phone);

    expect(await screen.findByText('Updated elsewhere')).toBeOnTheScreen();
  });

  it('marks a decision, with a count on the tab, until the agent opens it', async () => {
    const { phone } = await setUpPackage(RETURNED);
    await renderList(phone);
    expect(await screen.findByLabelText('Packages, 1 new')).toBeOnTheScreen();

    await userEvent.press(await screen.findByText('New'));
    await screen.findByText('Reason from operations');
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByLabelText('Packages')).toBeOnTheScreen();
    expect(screen.queryByText('New')).not.toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  it('lists the events across a resubmission, latest first, with times and reasons', async () => {
    const { phone } = await setUpPackage({
      events: [
        buildTimelineEvent('verified', '2027-01-18T09:10:00Z', { verification: 'match' }),
        buildTimelineEvent('checked_in', '2027-01-18T09:00:00Z'),
        buildTimelineEvent('submitted', '2027-01-18T09:30:00Z'),
        buildTimelineEvent('returned', '2027-01-19T08:15:00Z', { reason: 'NIN blurred' }),
        buildTimelineEvent('submitted', '2027-01-19T11:00:00Z'),
      ],
    });

    await renderDetail(phone);

    await screen.findByText('Submitted again');
    expect(screen.getAllByText(/^(Today|Yesterday) /).map((line) => line.props.children)).toEqual([
      'Today 12:00 · 4 of 4 photos',
      'Today 09:15 · NIN blurred',
      'Yesterday 10:30',
      'Yesterday 10:10 · Match',
      'Yesterday 10:00',
    ]);
  });

  it('shows only the last 4 digits of the BVN and the NIN', async () => {
    const { phone } = await setUpPackage({ bvn: '22055551904', nin: '70055555568' });

    await renderDetail(phone);

    expect(await screen.findByText('••• •••• 1904')).toBeOnTheScreen();
    expect(screen.getByText('••• •••• 5568')).toBeOnTheScreen();
    expect(screen.queryByText(/5555/)).not.toBeOnTheScreen();
  });

  it('explains that the package is gone when its provider is erased', async () => {
    const { phone, backend } = await setUpPackage();
    await renderDetail(phone);
    const [{ providerId }] = backend.store.listRows('packages');

    backend.store.save({ tombstones: [{ kind: 'provider_erased', entityId: providerId }] });
    await act(() => phone.agent.syncEngine.sync());

    expect(await screen.findByText('This package is no longer here')).toBeOnTheScreen();
  });
});
