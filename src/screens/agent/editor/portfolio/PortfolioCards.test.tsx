import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPhoto } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createDraft } from '@dev/testing/workflows';

// A card creates its change handler on each render.
const getChangeHandler = (label: string) => screen.getByLabelText(label).props.onChangeText;

it('does not render the other cards while a caption is typed', async () => {
  const { phone } = await setUpPhone();
  const photos = [buildPhoto('portfolio'), buildPhoto('portfolio')];
  const { packageId } = await createDraft(phone.agent, { photos });
  await renderApp(phone, 'PackageEditor', { packageId, step: 'portfolio' });
  const editedField = await screen.findByLabelText('Caption for Photo 1');
  const initialHandler = getChangeHandler('Caption for Photo 2');

  await userEvent.type(editedField, 'Gown');
  await waitFor(() => expect(editedField).toHaveDisplayValue(/Gown$/));
  await screen.findByText('Saved');

  expect(getChangeHandler('Caption for Photo 2')).toBe(initialHandler);
});
