import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Column, Row } from '@components/ui/Stack';
import { type ActionablePackage, useActionablePackages } from '@hooks/queries/usePackageSummaries';
import {
  ACTION_APPEARANCES,
  describeRequiredAction,
  RequiredActionButton,
} from '@screens/agent/packages/RequiredActionButton';
import { spacing } from '@theme/layout';

const COLLAPSED_ROW_COUNT = 3;

/** The packages that need the agent. It renders nothing when there are none. */
export function RequiredActions(): ReactNode {
  const { t } = useTranslation('home');
  const items = useActionablePackages();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  const overflowCount = items.length - COLLAPSED_ROW_COUNT;
  return (
    <RowGroup>
      {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map((item) => (
        <RequiredActionRow key={item.summary.id} {...item} />
      ))}
      {overflowCount > 0 && (
        <Button
          variant="link"
          isCompact
          label={
            isExpanded ? t('actions.showFewer') : t('actions.showAll', { count: overflowCount })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

function RequiredActionRow({ summary, action }: ActionablePackage): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const reason = describeRequiredAction(action, summary);
  return (
    <Row gap={0} style={styles.row}>
      <Column fills>
        <ListRow
          title={summary.provider.businessName}
          subtitle={t(`actions.${action.kind}`, { reason })}
          leading={<IconTile {...ACTION_APPEARANCES[action.kind]} />}
          trailing={false}
          onPress={() => navigation.navigate('PackageDetail', { packageId: summary.id })}
        />
      </Column>
      <RequiredActionButton packageId={summary.id} kind={action.kind} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.cardPadding } });
