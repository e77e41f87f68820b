import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { useFirstSyncState } from '@hooks/queries/useFirstSyncState';
import { useTerritory } from '@hooks/queries/useProfile';
import { useProspectCounts } from '@hooks/queries/useProspects';

const STEPS = {
  noTerritory: { icon: MapIcon, screen: 'Messages' },
  firstProspect: { icon: MapPin, screen: 'Prospects' },
} as const;

/** Leads a new agent to the next step. It renders nothing once the territory has a provider. */
export function FirstStepCard(): ReactNode {
  const { t } = useTranslation('prospects');
  const navigation = useNavigation();
  const hasSynced = useFirstSyncState() === 'complete';
  const { data: territory } = useTerritory();
  const providerCount = useProspectCounts('').data?.all;
  if (!hasSynced || (territory !== null && providerCount !== 0)) {
    return null;
  }
  const step = territory === null ? 'noTerritory' : 'firstProspect';
  const { icon, screen } = STEPS[step];
  return (
    <RowGroup>
      <ListRow
        title={t(`${step}.title`)}
        subtitle={t(`${step}.message`)}
        leading={<IconTile icon={icon} color="primaryForeground" />}
        onPress={() => navigation.navigate('AgentTabs', { screen })}
      />
    </RowGroup>
  );
}
