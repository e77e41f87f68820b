import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { useTilePack } from '@hooks/queries/useTilePack';
import { formatDistance } from '@i18n/format';
import { type Coordinates, listSquareCorners, toCoordinates } from '@models/geometry';
import { isInBounds, NIGERIA_BOUNDS } from '@models/mapRegion';
import type { Territory } from '@models/territory';
import type { Town } from '@models/tilePack';
import { createTownSearch, findNearestCity, parseCoordinates } from '@models/townSearch';
import { OutlineThumbnail } from '@screens/reviewer/territories/OutlineThumbnail';
import { SearchSheet } from '@screens/reviewer/territories/SearchSheet';
import { matchesSearch } from '@screens/reviewer/territories/territoryText';

const VIEW_RADIUS_M = 2000;
const NO_TOWNS: Town[] = [];

interface PlaceSearchSheetProps {
  territories: Territory[];
  /** Receives the points that the map should show. */
  onSelect: (fitPoints: Coordinates[]) => void;
  onClose: () => void;
}

export function PlaceSearchSheet({
  territories,
  onSelect,
  onClose,
}: PlaceSearchSheetProps): ReactNode {
  const { t } = useTranslation('territories');
  const towns = useTilePack()?.towns ?? NO_TOWNS;
  const searchTowns = useMemo(() => createTownSearch(towns), [towns]);
  const [searchText, setSearchText] = useState('');
  const selectPoints = (points: Coordinates[]) => {
    onSelect(points);
    onClose();
  };
  const renderCoordinates = (position: Coordinates) => (
    <ListRow
      key="coordinates"
      title={t('jump.coordinates')}
      subtitle={`${position.lat}, ${position.lng}`}
      leading={<IconTile icon={Crosshair} color="primaryForeground" />}
      onPress={() => selectPoints(listSquareCorners(position, VIEW_RADIUS_M))}
    />
  );
  const renderTerritory = ({ id, name, polygon }: Territory) => (
    <ListRow
      key={id}
      title={name}
      subtitle={t('jump.territory')}
      leading={<OutlineThumbnail polygon={polygon} />}
      onPress={() => selectPoints(polygon.map(toCoordinates))}
    />
  );
  const renderTown = (town: Town, index: number) => {
    const city = findNearestCity(town, towns);
    return (
      <ListRow
        key={index}
        title={town.name}
        subtitle={
          city && t('jump.nearCity', { distance: formatDistance(city.distanceM), name: city.name })
        }
        leading={<IconTile icon={MapPin} />}
        onPress={() => selectPoints(listSquareCorners(town, VIEW_RADIUS_M))}
      />
    );
  };

  const coordinates = parseCoordinates(searchText);
  const rows = coordinates
    ? [coordinates].filter((point) => isInBounds(point, NIGERIA_BOUNDS)).map(renderCoordinates)
    : [
        ...territories
          .filter(({ name }) => searchText !== '' && matchesSearch(searchText, name))
          .map(renderTerritory),
        ...searchTowns(searchText).map(renderTown),
      ];
  return (
    <SearchSheet
      title={t('jump.title')}
      onClose={onClose}
      search={{ placeholder: t('jump.search'), value: searchText, onChangeText: setSearchText }}
      rows={rows}
      emptyMessage={t(coordinates ? 'jump.outsideNigeria' : 'jump.noMatch')}
    />
  );
}
