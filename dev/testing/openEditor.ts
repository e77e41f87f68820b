import { act, screen } from '@testing-library/react-native';

import type { DeviceState } from '@dev/fakes/deviceControls';
import type { Schemas } from '@models/apiTypes';
import type { MediaKind, NewPhoto } from '@models/media';
import type { PackageDetails } from '@models/package';
import type { StackParams } from '@navigation/routes';
import { requestVerification } from '@services/packages/packageLifecycle';
import { buildPhoto } from './builders';
import { readPackage } from './inspection';
import { renderApp } from './renderApp';
import { type PhoneFixture, setUpPhone } from './setUpPhone';
import { createDraft, type DraftOptions, REQUIRED_MEDIA_KINDS } from './workflows';

interface EditorFixture extends PhoneFixture {
  readDraft(): Promise<PackageDetails | null>;
  /** Sends the draft, applies changes to the backend's row, and pulls it. */
  changeServerCopy(changes: Partial<Schemas['PackageRecord']>): Promise<void>;
}

export function buildPhotosWithout(omittedKind: MediaKind): NewPhoto[] {
  return REQUIRED_MEDIA_KINDS.filter((kind) => kind !== omittedKind).map((kind) =>
    buildPhoto(kind),
  );
}

export function buildUnsignedDraftOptions(): DraftOptions {
  return { fields: { consentAt: null }, photos: buildPhotosWithout('signature') };
}

/** Opens a draft that is complete unless draftOptions says otherwise. */
export async function openEditor(
  step: StackParams['PackageEditor']['step'],
  draftOptions: DraftOptions = {},
  deviceState: Partial<DeviceState> = {},
): Promise<EditorFixture> {
  const fixture = await setUpPhone();
  const { phone, backend } = fixture;
  const { packageId } = await createDraft(phone.agent, draftOptions);
  await phone.agent.syncEngine.sync();
  phone.controls.setState(deviceState);
  await renderApp(phone, 'PackageEditor', { packageId, step });
  await screen.findByText(/^Step \d of 7|^Before you start/);
  return {
    ...fixture,
    readDraft: () => readPackage(phone, packageId),
    changeServerCopy: (changes) =>
      act(async () => {
        await requestVerification(phone.agent, packageId);
        await phone.agent.syncEngine.sync();
        const packages = backend.store.listRows('packages').map((row) => ({ ...row, ...changes }));
        backend.store.save({ packages });
        await phone.agent.syncEngine.sync();
      }),
  };
}
