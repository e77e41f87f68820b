import { storedTerritory } from '@db/repositories/profileRepository';
import { findProvider } from '@db/repositories/providerRepository';
import { deriveProviderId, type NearbyPlace } from '@models/place';
import type { AgentContext } from '@services/agentContext';
import { createProvider } from './saveProvider';

/** Resolves the id of the place's provider, after creating the provider if there is none. */
export async function savePlace(context: AgentContext, place: NearbyPlace): Promise<string> {
  const { account, database, syncEngine } = context;
  if (place.providerId) {
    // A colleague may have saved it since this device's last pull.
    void syncEngine.sync();
    return place.providerId;
  }
  const territory = await storedTerritory.read(database.reader);
  if (!territory) {
    throw new Error(`agent ${account.id} has no territory`);
  }
  const providerId = deriveProviderId(territory.id, place.placeId);
  if (await findProvider(database.reader, providerId)) {
    return providerId;
  }
  return createProvider(
    context,
    {
      businessName: place.name,
      address: place.address,
      lat: place.lat,
      lng: place.lng,
      pinSource: 'place',
      externalPlaceId: place.placeId,
      categoryIds: place.category ? [place.category] : [],
      ...(place.phone && { phone: place.phone }),
    },
    providerId,
  );
}
