import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { useQueueGroups } from '@hooks/queries/useSyncStatus';
import { formatMonth } from '@i18n/format';
import type { PackageDetails } from '@models/package';
import { countUploads, findRefusal, hasPendingUploads } from '@models/packageSummary';
import { describeSyncFailure } from '@services/describeSyncFailure';
import { getMonthKey } from '@utils/time';
import { PhotoProgress } from '../PackageProgress';
import { ACTION_APPEARANCES } from '../requiredActions';
import { ReviewReasonCard } from './ReviewReasonCard';

/** What the agent most needs to know about the package now. */
export function PackageStatus({ details }: { details: PackageDetails }): ReactNode {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();
  const { data: queueGroups = [] } = useQueueGroups();
  const { state, serverCopy } = details;
  const refusal = findRefusal(details.id, queueGroups);
  const uploads = countUploads(details);
  const hasReviewReason = serverCopy?.state === 'returned' || serverCopy?.state === 'rejected';
  return (
    <>
      {details.hasConflict && (
        <Notice {...ACTION_APPEARANCES.conflict} message={t('conflictMessage')} />
      )}
      {refusal && (
        <RowGroup>
          <ListRow
            title={t('refused')}
            subtitle={describeSyncFailure(refusal, true)}
            leading={<IconTile {...ACTION_APPEARANCES.refused} />}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </RowGroup>
      )}
      {hasReviewReason && state !== 'queued' && <ReviewReasonCard record={serverCopy} />}
      {state === 'approved' && (
        <RowGroup>
          <ListRow
            title={t('detail.approved')}
            subtitle={t('detail.approvedMessage', {
              month: formatMonth(getMonthKey(serverCopy?.decidedAt ?? details.updatedAt)),
            })}
            leading={<IconTile icon={BadgeCheck} color="success" />}
          />
        </RowGroup>
      )}
      {hasPendingUploads(uploads) && (
        <Card>
          <Text variant="bodySmall" color="textSecondary">
            {t(state === 'queued' ? 'detail.queuedMessage' : 'detail.uploading')}
          </Text>
          <PhotoProgress uploads={uploads} />
        </Card>
      )}
    </>
  );
}
