import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ComponentProps, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetRows } from '@components/domain/SheetRows';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { SearchField } from '@components/ui/SearchField';
import { Sheet } from '@components/ui/Sheet';
import { useTilePack } from '@hooks/queries/useTilePack';
import { formatDistance } from '@i18n/format';
import { type Coordinates, listSquareCorners, toCoordinates } from '@models/geometry';
import { isInBounds, NIGERIA_BOUNDS } from '@models/mapRegion';
import type { Territory } from '@models/territory';
import type { Town } from '@models/tilePack';
import { createTownSearch, findNearestCity, parseCoordinates } from '@models/townSearch';
import { OutlineThumbnail } from '@screens/reviewer/territories/OutlineThumbnail';
import { matchesSearch } from '@utils/text';

const VIEW_RADIUS_M = 2000;
const NO_TOWNS: Town[] = [];

interface PlaceResult extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading'
> {
  fitPoints: Coordinates[];
}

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
  const buildCoordinatesResult = (position: Coordinates): PlaceResult => ({
    title: t('placeSearch.coordinates'),
    subtitle: `${position.lat}, ${position.lng}`,
    leading: <IconTile icon={Crosshair} color="primaryForeground" />,
    fitPoints: listSquareCorners(position, VIEW_RADIUS_M),
  });
  const buildTerritoryResult = ({ name, polygon }: Territory): PlaceResult => ({
    title: name,
    subtitle: t('placeSearch.territory'),
    leading: <OutlineThumbnail polygon={polygon} />,
    fitPoints: polygon.map(toCoordinates),
  });
  const buildTownResult = (town: Town): PlaceResult => {
    const city = findNearestCity(town, towns);
    return {
      title: town.name,
      subtitle:
        city &&
        t('placeSearch.nearCity', { distance: formatDistance(city.distanceM), name: city.name }),
      leading: <IconTile icon={MapPin} />,
      fitPoints: listSquareCorners(town, VIEW_RADIUS_M),
    };
  };
  const selectPoints = (points: Coordinates[]) => {
    onSelect(points);
    onClose();
  };

  const coordinates = parseCoordinates(searchText);
  const results = coordinates
    ? [coordinates].filter((point) => isInBounds(point, NIGERIA_BOUNDS)).map(buildCoordinatesResult)
    : [
        ...territories
          .filter(({ name }) => searchText !== '' && matchesSearch(searchText, name))
          .map(buildTerritoryResult),
        ...searchTowns(searchText).map(buildTownResult),
      ];
  return (
    <Sheet isOpen title={t('placeSearch.title')} onClose={onClose}>
      <SearchField
        placeholder={t('placeSearch.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SheetRows
        items={results}
        renderItem={({ fitPoints, ...rowProps }, index) => (
          <ListRow key={index} {...rowProps} onPress={() => selectPoints(fitPoints)} />
        )}
        emptyMessage={t(coordinates ? 'placeSearch.outsideNigeria' : 'placeSearch.noMatch')}
      />
    </Sheet>
  );
}
