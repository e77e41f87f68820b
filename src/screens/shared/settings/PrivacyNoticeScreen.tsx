import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Column, Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { useOperator } from '@hooks/queries/useOperator';
import { useSession } from '@hooks/useServices';
import { spacing } from '@theme/layout';

const REVIEWER_SECTIONS = [
  { name: 'activity', icon: ClipboardList },
  { name: 'recipients', icon: Eye },
  { name: 'decisions', icon: UserRoundCheck },
  { name: 'retention', icon: Archive },
  { name: 'rights', icon: Scale },
] as const;

const SECTIONS_BY_ROLE = {
  agent: [{ name: 'location', icon: MapPin }, ...REVIEWER_SECTIONS],
  reviewer: REVIEWER_SECTIONS,
} as const;

/** The notice for staff. A provider's notice is part of the package's consent step. */
export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const { role } = useSession().account;
  const controller = useOperator();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <SummaryCard>
        <IconTile icon={ShieldCheck} color="primaryForeground" />
        <Column gap={4}>
          <Text variant="headline">{t(`${role}.headline`)}</Text>
          <Text color="textSecondary">{t(`${role}.summary`)}</Text>
        </Column>
      </SummaryCard>
      <RowGroup>
        {SECTIONS_BY_ROLE[role].map(({ name, icon }) => (
          <Column key={name} gap={6} style={styles.section}>
            <Row gap={8}>
              <Icon icon={icon} color="primaryForeground" size={18} />
              <Text role="heading" variant="bodySemiBold">
                {t(`sections.${name}.title`)}
              </Text>
            </Row>
            <Text color="textSecondary">{t(`sections.${name}.body`)}</Text>
          </Column>
        ))}
      </RowGroup>
      <SectionHeader title={t('controller')} />
      <RowGroup>
        <ListRow
          title={controller?.name ?? t('controllerUnknown')}
          subtitle={controller?.contact ?? t('controllerUnknownHint')}
          leading={<IconTile icon={Building} />}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { padding: spacing.cardPadding } });
