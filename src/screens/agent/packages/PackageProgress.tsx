import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { ProgressBar } from '@components/ui/ProgressBar';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { evaluateChecklist } from '@models/checklist';
import { PACKAGE_STEPS, type PackageDetails } from '@models/package';
import type { UploadCounts } from '@models/packageSummary';
import type { ColorName } from '@theme/colors';
import { MIN_TOUCH_TARGET, spacing } from '@theme/layout';
import { getDiscardKind } from './DiscardPackageSheet';

function LabelledBar(props: { label: string; fraction: number; color: ColorName }): ReactNode {
  return (
    <Row>
      <Column fills>
        <ProgressBar {...props} />
      </Column>
      <Text variant="caption" color="textTertiary">
        {props.label}
      </Text>
    </Row>
  );
}

export function PhotoProgress({ uploads }: { uploads: UploadCounts }): ReactNode {
  const { t } = useTranslation('packages');
  const { photoCount, uploadedPhotoCount } = uploads;
  return (
    <LabelledBar
      label={t('photoProgress', { uploadedCount: uploadedPhotoCount, count: photoCount })}
      fraction={uploadedPhotoCount / photoCount}
      color="info"
    />
  );
}

interface DraftProgressProps {
  draft: PackageDetails;
  now: number;
  onDiscard: () => void;
}

export function DraftProgress({ draft, now, onDiscard }: DraftProgressProps): ReactNode {
  const { t } = useTranslation('packages');
  const { incompleteSteps } = evaluateChecklist(draft, now);
  const completeCount = PACKAGE_STEPS.filter((step) => !incompleteSteps.includes(step)).length;
  return (
    <Row gap={0} style={styles.draftProgress}>
      <Column fills>
        <LabelledBar
          label={t('stepProgress', { completeCount, count: PACKAGE_STEPS.length })}
          fraction={completeCount / PACKAGE_STEPS.length}
          color="primary"
        />
      </Column>
      <Touchable
        aria-label={t(`${getDiscardKind(draft)}.action`)}
        onPress={onDiscard}
        style={styles.discardButton}
      >
        <Icon icon={Trash} size={18} color="textTertiary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  draftProgress: { marginTop: -spacing.gap, paddingLeft: spacing.cardPadding },
  discardButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
