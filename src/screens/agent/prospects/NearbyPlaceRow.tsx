import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@components/domain/ProviderTile';
import { ListRow } from '@components/ui/ListRow';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import type { Coordinates } from '@models/geometry';
import type { NearbyPlace } from '@models/place';
import { joinDetails } from '@utils/text';
import { DistanceLabel } from './DistanceLabel';
import { StatusSubtitle } from './StatusSubtitle';

interface NearbyPlaceRowProps {
  place: NearbyPlace;
  isSaved: boolean;
  position: Coordinates;
  onPress: () => void;
}

export function NearbyPlaceRow({
  place,
  isSaved,
  position,
  onPress,
}: NearbyPlaceRowProps): ReactNode {
  const { t } = useTranslation('prospects');
  const formatCategories = useCategoryFormatter();
  const categoryName = formatCategories(place.category ? [place.category] : []);
  const savedSubtitle = (
    <StatusSubtitle label={t('nearby.saved')} color="success" categoryName={categoryName} />
  );
  return (
    <ListRow
      title={place.name}
      subtitle={isSaved ? savedSubtitle : joinDetails(categoryName, place.address)}
      leading={<CategoryTile categoryId={place.category} />}
      trailing={<DistanceLabel start={position} end={place} />}
      onPress={onPress}
    />
  );
}
