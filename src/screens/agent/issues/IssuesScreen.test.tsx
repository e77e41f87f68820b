import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildProvider } from '@dev/testing/builders';
import { buildIssue } from '@dev/testing/operationsBuilders';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';

async function submitIssue(text: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name: 'Access' }));
  await userEvent.paste(screen.getByLabelText('What happened?'), text);
  fireEvent.press(screen.getByLabelText('Send to operations'));
}

it('counts unresolved issues on Home', async () => {
  const issues = (['open', 'acknowledged', 'resolved'] as const).map((state) =>
    buildIssue({ state }),
  );

  await renderApp((await setUpPhone({ serverRows: { issues } })).phone);

  expect(await screen.findByText('1 open · 1 acknowledged')).toBeOnTheScreen();
});

it('shows an issue that was logged offline as queued', async () => {
  const { phone } = await setUpPhone({ deviceState: { connectionType: 'none' } });
  await renderApp(phone, 'IssueForm');

  await submitIssue('The market gate is locked');

  expect(await screen.findByText(/It goes to operations with the next sync/)).toBeOnTheScreen();
});

it.each([
  ['a blank description', '  ', 'Describe what happened.'],
  ['2,001 characters', 'x'.repeat(2001), 'Use 2,000 characters or fewer. This has 2,001.'],
])('refuses %s', async (_name, text, expectedError) => {
  await renderApp((await setUpPhone()).phone, 'IssueForm');

  await submitIssue(text);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('hides the issue of a provider whose deletion is requested', async () => {
  const provider = buildProvider({ deletionRequested: true });
  const issue = buildIssue({ providerId: provider.id });
  const { phone } = await setUpPhone({ serverRows: { providers: [provider], issues: [issue] } });

  await renderApp(phone, 'IssueDetail', { issueId: issue.id });

  expect(await screen.findByText('This issue is no longer here')).toBeOnTheScreen();
});
