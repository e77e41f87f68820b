import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PACKAGE_STATE_APPEARANCES } from '@components/domain/StatusBadges';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { Notice } from '@components/ui/Notice';
import { formatDayAndTime } from '@i18n/format';
import {
  countUploadedMedia,
  type DecisionKind,
  findLatestEvent,
  type PackageReview,
} from '@models/review';
import { useOpenDeletionRequest } from '@screens/reviewer/deletion/useOpenDeletionRequest';

interface DecisionActionsProps {
  review: PackageReview;
  onChoose: (kind: DecisionKind) => void;
}

/** The decisions that are open, or the reason why there is none. */
export function DecisionActions(props: DecisionActionsProps): ReactNode {
  const { state } = props.review.package;
  if (props.review.provider.deletionRequested) {
    return <DeletionRequestActions providerId={props.review.provider.id} />;
  }
  if (state === 'approved' || state === 'rejected' || state === 'returned') {
    return <DecidedActions {...props} decision={state} />;
  }
  return <UndecidedActions {...props} />;
}

function UndecidedActions({ review, onChoose }: DecisionActionsProps): ReactNode {
  const { t } = useTranslation('review');
  const count = review.package.media.length;
  const uploadedCount = countUploadedMedia(review);
  const bindButton = (kind: DecisionKind) => ({
    label: t(`decision.${kind}`),
    onPress: () => onChoose(kind),
  });
  return (
    <>
      {uploadedCount < count && (
        <Notice
          icon={CloudUpload}
          color="info"
          title={t('uploads.progress', { uploadedCount, count })}
          message={t('uploads.message')}
        />
      )}
      <ButtonRow>
        <Button variant="destructive" fills {...bindButton('rejected')} />
        <Button variant="secondary" fills {...bindButton('returned')} />
        {/* With `fills`, the minimum width of a primary button would wrap the other two labels. */}
        <View style={styles.approve}>
          <Button icon={Check} isDisabled={uploadedCount < count} {...bindButton('approved')} />
        </View>
      </ButtonRow>
    </>
  );
}

function DecidedActions({
  review,
  decision,
  onChoose,
}: DecisionActionsProps & { decision: DecisionKind }): ReactNode {
  const { t } = useTranslation('review');
  const event = findLatestEvent(review, decision);
  return (
    <>
      {event && (
        <Notice
          {...PACKAGE_STATE_APPEARANCES[decision]}
          title={t(`decidedBy.${decision}`, { name: event.actorName ?? '' })}
          message={formatDayAndTime(event.at)}
        />
      )}
      {decision === 'returned' && (
        <Button
          variant="destructive"
          label={t('rejectAbandoned')}
          onPress={() => onChoose('rejected')}
        />
      )}
    </>
  );
}

function DeletionRequestActions({ providerId }: { providerId: string }): ReactNode {
  const { t } = useTranslation('review');
  const { openRequest, isOpening } = useOpenDeletionRequest(providerId);
  return (
    <>
      <Notice
        icon={EyeOff}
        color="warning"
        title={t('deletionRequested.title')}
        message={t('deletionRequested.message')}
      />
      <Button
        variant="secondary"
        label={t('deletionRequested.open')}
        isLoading={isOpening}
        onPress={openRequest}
      />
    </>
  );
}

const styles = StyleSheet.create({ approve: { flexGrow: 2 } });
