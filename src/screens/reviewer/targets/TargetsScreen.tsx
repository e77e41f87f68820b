import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetCollection } from '@api/endpoints/targets';
import { MonthChips } from '@components/progress/MonthChips';
import { TotalsCard } from '@components/progress/TotalsCard';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { Notice } from '@components/ui/Notice';
import { PagedCardList } from '@components/ui/PagedCardList';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SegmentedControl } from '@components/ui/SegmentedControl';
import { Column } from '@components/ui/Stack';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import {
  type ProgressListItem,
  useProgressList,
  useProgressTotals,
} from '@hooks/queries/useTeamProgress';
import { useNow } from '@hooks/useNow';
import type { StackScreenProps } from '@navigation/routes';
import { getMonthKey } from '@utils/time';
import { CopyTargetsCard } from './CopyTargetsCard';
import { ProgressRow } from './ProgressRow';
import { TargetSheet, type TargetSubject } from './TargetSheet';

const COLLECTIONS: TargetCollection[] = ['territories', 'agents'];

export function TargetsScreen({ navigation, route }: StackScreenProps<'Targets'>): ReactNode {
  const { t } = useTranslation('targets');
  const now = useNow();
  const territoryId = route.params?.territoryId;
  const [month, setMonth] = useState(route.params?.month ?? getMonthKey(now));
  const [collection, setCollection] = useState<TargetCollection>(
    territoryId ? 'agents' : 'territories',
  );
  const [subject, setSubject] = useState<TargetSubject | null>(null);
  const totalsQuery = useProgressTotals(month, territoryId);
  const listQuery = useProgressList(collection, { month, territoryId });
  const { territoryName, agentCount = 0, copyableTargetCount = 0 } = totalsQuery.data ?? {};
  const isEditable = month >= getMonthKey(now);

  function openItem(item: ProgressListItem): void {
    if ('agentCode' in item) {
      navigation.push('AgentPerformance', {
        agentId: item.id,
        month: isEditable ? undefined : month,
      });
    } else {
      navigation.push('Targets', { territoryId: item.id, month });
    }
  }

  const listHeader = (
    <Column>
      <StaleDataNotice query={listQuery} />
      <TotalsCard month={month} query={totalsQuery} now={now} />
      {!isEditable && <Notice icon={Lock} message={t('monthEnded')} />}
      {isEditable && copyableTargetCount > 0 && (
        <CopyTargetsCard scope={{ month, territoryId }} agentCount={copyableTargetCount} />
      )}
      {!territoryId && (
        <SegmentedControl
          choices={COLLECTIONS.map((value) => ({ value, label: t(value) }))}
          selectedValue={collection}
          onSelect={setCollection}
        />
      )}
    </Column>
  );
  const footer = territoryId !== undefined && isEditable && agentCount > 0 && (
    <Button
      icon={Target}
      label={t('form.openForTerritory')}
      onPress={() =>
        setSubject({
          collection: 'territories',
          id: territoryId,
          name: territoryName ?? '',
          targetCount: null,
        })
      }
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={territoryName ?? undefined} />}
      toolbar={<MonthChips selectedMonth={month} now={now} includesNextMonth onSelect={setMonth} />}
      footer={footer}
      isScrollable={false}
    >
      <PagedCardList
        query={listQuery}
        hidesPreviousItems
        header={listHeader}
        renderItem={(item) => (
          <ProgressRow
            item={item}
            month={month}
            now={now}
            onPress={() => openItem(item)}
            onEdit={isEditable ? setSubject : undefined}
          />
        )}
        empty={
          <EmptyState
            icon={Target}
            title={t(`empty.${collection}`)}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('ReviewerTabs', { screen: 'Territories' }),
            }}
          />
        }
      />
      {subject && <TargetSheet subject={subject} month={month} onClose={() => setSubject(null)} />}
    </Screen>
  );
}
