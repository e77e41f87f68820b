import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProviderTile } from '@components/domain/ProviderTile';
import { PackageStateBadge } from '@components/domain/StatusBadges';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useSendBlocker } from '@hooks/queries/useSyncStatus';
import { formatDayAndTime } from '@i18n/format';
import { derivePackageState, evaluateChecklist } from '@models/checklist';
import type { PackageDetails } from '@models/package';
import {
  getDisplayedState,
  hasPendingUploads,
  type PackageListEntry,
  type RequiredAction,
} from '@models/packageSummary';
import { spacing } from '@theme/layout';
import { DraftProgress, PhotoProgress } from './PackageProgress';
import { RequiredActionButton } from './RequiredActionButton';
import { ACTION_APPEARANCES, describeRequiredAction } from './requiredActions';

interface PackageRowProps {
  entry: PackageListEntry;
  action: RequiredAction | undefined;
  now: number;
  onDiscard: (draft: PackageDetails) => void;
}

export function PackageRow({ entry, action, now, onDiscard }: PackageRowProps): ReactNode {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();
  const { id: packageId, draft, provider, hasConflict } = entry;
  const state = draft ? derivePackageState(draft, now) : entry.state;
  const isRefused = action?.kind === 'refused';
  return (
    <>
      <ListRow
        title={provider.businessName}
        subtitle={isRefused ? t('refused') : <PackageSubtitle entry={entry} now={now} />}
        leading={<ProviderTile provider={provider} />}
        trailing={<PackageStateBadge state={getDisplayedState(state, isRefused)} />}
        onPress={() =>
          navigation.navigate(draft || hasConflict ? 'PackageEditor' : 'PackageDetail', {
            packageId,
          })
        }
      />
      {action && (
        <Row gap={10} style={styles.detail}>
          <Column fills>
            <Notice
              {...ACTION_APPEARANCES[action.kind]}
              message={describeRequiredAction(action, entry)}
            />
          </Column>
          {action.kind === 'returned' && (
            <RequiredActionButton packageId={packageId} kind="returned" icon={Pencil} />
          )}
          {(action.kind === 'refused' || action.kind === 'conflict') && (
            <RequiredActionButton packageId={packageId} kind={action.kind} />
          )}
        </Row>
      )}
      {draft && !hasConflict && (
        <DraftProgress draft={draft} now={now} onDiscard={() => onDiscard(draft)} />
      )}
      {hasPendingUploads(entry) && (
        <Column style={styles.detail}>
          <PhotoProgress uploads={entry} />
        </Column>
      )}
    </>
  );
}

function PackageSubtitle({ entry, now }: Pick<PackageRowProps, 'entry' | 'now'>): ReactNode {
  const { t } = useTranslation(['packages', 'sync']);
  const sendBlocker = useSendBlocker();
  if (entry.draft && !entry.hasConflict) {
    const [nextStep] = evaluateChecklist(entry.draft, now).incompleteSteps;
    const finalStep = entry.serverState === 'returned' ? 'resubmit' : 'submit';
    return t(`nextStep.${nextStep ?? finalStep}`);
  }
  if (entry.state === 'queued') {
    return sendBlocker ? t(`sync:blockers.${sendBlocker}.short`) : t('sending');
  }
  return (
    <>
      {entry.hasUnseenDecision && (
        <>
          <Text variant="labelSemiBold" color="info">
            {t('unseen')}
          </Text>
          {' · '}
        </>
      )}
      {formatDayAndTime(entry.lastEventAt, now)}
    </>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.gap },
});
