import { findPackage } from '@db/repositories/packageRepository';
import { storedTerritory } from '@db/repositories/profileRepository';
import { findProvider } from '@db/repositories/providerRepository';
import type { DeviceControls } from '@dev/fakes/deviceControls';
import type { Schemas } from '@models/apiTypes';
import { isPointInPolygon, offsetCoordinates } from '@models/geometry';
import { navigationRef } from '@navigation/SessionNavigator';
import type { AgentContext } from '@services/agentContext';
import type { Services } from '@services/createServices';
import { signIn, signOut } from '@services/session/sessionLifecycle';
import { sumBy } from '@utils/collections';
import { logUnexpectedError } from '@utils/errors';
import { createFontScaleSetter } from './fontScale';

/** What the control panel and the end-to-end tests can do to the simulated phone. */
export interface PreviewPhone {
  controls: DeviceControls;
  services: Services;
  signInAs(login: Schemas['LoginRequest']): Promise<void>;
  /** Moves the phone distanceM south of the provider that the current screen shows. */
  moveToCurrentProvider(distanceM: number): Promise<void>;
  /** Sets the font scale that layouts read. It does not resize text. */
  setFontScale(fontScale: number): void;
  relaunch(): void;
}

declare global {
  interface Window {
    phone: PreviewPhone;
  }
}

export function createPreviewPhone(services: Services, controls: DeviceControls): PreviewPhone {
  services.sessionStore.subscribe((state, previousState) => {
    const agent = services.session?.agent;
    if (agent && state.account !== previousState.account) {
      agent.database.changedTables$.subscribe(() =>
        moveIntoNewTerritory(agent, controls).catch((error) =>
          logUnexpectedError('preview position', error),
        ),
      );
    }
  });
  return {
    controls,
    services,
    setFontScale: createFontScaleSetter(),
    relaunch: () => location.reload(),
    async signInAs({ agentCode, password }) {
      await signOut(services);
      await signIn(services, { agentCode, password });
    },
    async moveToCurrentProvider(distanceM) {
      const reader = services.session?.agent?.database.reader;
      if (!reader) {
        return;
      }
      const params = (navigationRef.getCurrentRoute()?.params ?? {}) as Record<string, string>;
      const providerId =
        params.providerId ?? (await findPackage(reader, params.packageId ?? ''))?.providerId;
      const provider = await findProvider(reader, providerId ?? '');
      if (provider) {
        controls.setState({ position: offsetCoordinates(provider, -distanceM, 0) });
      }
    },
  };
}

/** Moves the phone once for each territory, so that a later manual position is kept. */
async function moveIntoNewTerritory(
  { database }: AgentContext,
  controls: DeviceControls,
): Promise<void> {
  const territory = await storedTerritory.read(database.reader);
  if (!territory || sessionStorage.getItem('territoryId') === territory.id) {
    return;
  }
  sessionStorage.setItem('territoryId', territory.id);
  const { polygon } = territory;
  if (!isPointInPolygon(controls.getState().position, polygon)) {
    const lat = sumBy(polygon, (vertex) => vertex[0]) / polygon.length;
    const lng = sumBy(polygon, (vertex) => vertex[1]) / polygon.length;
    controls.setState({ position: { lat, lng } });
  }
}
