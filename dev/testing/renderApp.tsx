import { CommonActions } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';

import { createFakeViews } from '@dev/fakes/fakeViews';
import type { StackParams } from '@navigation/routes';
import { navigationRef } from '@navigation/SessionNavigator';
import { App } from '../../src/App';
import type { TestPhone } from './testPhone';

/** Renders the whole app on phone, optionally opening a route. */
export async function renderApp<Name extends keyof StackParams>(
  phone: TestPhone,
  name?: Name,
  params?: StackParams[Name],
): Promise<void> {
  render(<App services={phone.services} views={createFakeViews(phone.controls)} />);
  await act(async () => {
    if (name) {
      navigationRef.dispatch(CommonActions.navigate(name, params));
    }
  });
}
