import { StackActions, useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useDevice } from '@hooks/useServices';
import { formatBytes } from '@i18n/format';
import type { CheckResult } from '@models/identityChecks';
import { submitPackage } from '@services/packages/packageLifecycle';
import { sumBy } from '@utils/collections';
import { CheckNotice } from '../identity/CheckNotice';
import type { StepProps } from '../usePackageEditor';

/** Submit never waits for a check, but a known mismatch needs a confirmation. */
export function SubmitFooter({ editor, checks }: StepProps & { checks: CheckResult[] }): ReactNode {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: packageId, media } = editor.details;
  const submission = useLocalMutation(submitPackage, {
    onSuccess: () => {
      haptics.trigger('success');
      navigation.dispatch(StackActions.replace('SubmissionConfirmation', { packageId }));
    },
  });
  const mismatches = checks.filter(({ status }) => status === 'mismatch');
  const unsentBytes = sumBy(media, (item) => (item.uploadState === 'uploaded' ? 0 : item.bytes));

  const queueSubmission = () => {
    setIsConfirming(false);
    submission.mutate(packageId);
  };

  const sheetFooter = (
    <>
      <Button label={t('review.mismatch.check')} onPress={() => editor.openStep('identity')} />
      <Button variant="secondary" label={t('review.mismatch.confirm')} onPress={queueSubmission} />
    </>
  );
  return (
    <>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {unsentBytes > 0
          ? t('review.uploadSize', { size: formatBytes(unsentBytes) })
          : t('review.noUpload')}
      </Text>
      <Button
        icon={Send}
        label={t('review.submit')}
        isDisabled={!editor.checklist.isComplete || editor.saveError !== null}
        isLoading={submission.isPending}
        onPress={mismatches.length > 0 ? () => setIsConfirming(true) : queueSubmission}
      />
      <Sheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('review.mismatch.title')}
        message={t('review.mismatch.message')}
        footer={sheetFooter}
      >
        {mismatches.map((check) => (
          <CheckNotice key={check.kind} check={check} />
        ))}
      </Sheet>
    </>
  );
}
