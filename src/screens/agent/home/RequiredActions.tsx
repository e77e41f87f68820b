import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { type ActionablePackage, useActionablePackages } from '@hooks/queries/usePackageSummaries';
import { RequiredActionButton } from '@screens/agent/packages/RequiredActionButton';
import {
  ACTION_APPEARANCES,
  describeRequiredAction,
} from '@screens/agent/packages/requiredActions';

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
    <ListRow
      title={summary.provider.businessName}
      subtitle={t(`actions.${action.kind}`, { reason })}
      leading={<IconTile {...ACTION_APPEARANCES[action.kind]} />}
      action={<RequiredActionButton packageId={summary.id} kind={action.kind} />}
      onPress={() => navigation.navigate('PackageDetail', { packageId: summary.id })}
    />
  );
}
