import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Text } from '@components/ui/Text';
import type { Schemas } from '@models/apiTypes';

const COUNTED_ITEMS = [
  { name: 'packageCount', icon: IdCard },
  { name: 'photoCount', icon: Images },
  { name: 'visitCount', icon: MapPin },
  { name: 'revisitCount', icon: CalendarDays },
  { name: 'issueCount', icon: Flag },
  { name: 'placeCount', icon: Radar },
] as const;

export function ErasureInventory({ counts }: { counts: Schemas['ErasureInventory'] }): ReactNode {
  const { t } = useTranslation('deletion', { keyPrefix: 'inventory' });
  return (
    <>
      <SectionHeader title={t('title')} />
      <RowGroup>
        <ListRow
          title={t('contact')}
          subtitle={t('contactHint')}
          leading={<IconTile icon={UserRound} />}
        />
        {COUNTED_ITEMS.filter(({ name }) => counts[name] > 0).map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(name, { count: counts[name] })}
            subtitle={t(`${name}Hint`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
      <Text variant="bodySmall" color="textSecondary">
        {t('remains')}
      </Text>
    </>
  );
}
