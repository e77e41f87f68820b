import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusAppearance } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { usePackageDetails } from '@hooks/queries/usePackageDetails';
import { useSendBlocker } from '@hooks/queries/useSyncStatus';
import { isDraftState, type PackageDetails } from '@models/package';
import type { StackScreenProps } from '@navigation/routes';
import { RefusalNotice } from './RefusalNotice';
import { SubmissionProgress } from './SubmissionProgress';

const APPEARANCES = {
  queued: { icon: CloudUpload, color: 'primaryForeground' },
  submitted: { icon: CircleCheck, color: 'success' },
  refused: { icon: CircleAlert, color: 'error' },
} satisfies Record<string, StatusAppearance>;

function getOutcome({ state }: PackageDetails): keyof typeof APPEARANCES {
  // A submission that the server refuses goes back to draft.
  if (isDraftState(state)) {
    return 'refused';
  }
  return state === 'queued' ? 'queued' : 'submitted';
}

function SubmissionOutcome({ details }: { details: PackageDetails }): ReactNode {
  const { t } = useTranslation('editor');
  const sendBlocker = useSendBlocker();
  const outcome = getOutcome(details);
  const messageKey = outcome === 'queued' && sendBlocker ? sendBlocker : outcome;
  return (
    <>
      <EmptyState
        {...APPEARANCES[outcome]}
        title={t(`confirmation.titles.${outcome}`)}
        message={t(`confirmation.messages.${messageKey}`)}
      />
      <RefusalNotice packageId={details.id} />
      {outcome !== 'refused' && <SubmissionProgress details={details} />}
    </>
  );
}

export function SubmissionConfirmationScreen({
  navigation,
  route,
}: StackScreenProps<'SubmissionConfirmation'>): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { packageId } = route.params;
  const query = usePackageDetails(packageId);
  const isRefused = query.data && getOutcome(query.data) === 'refused';
  const closeScreen = () => {
    const isOnDayRoute = navigation.getState().routes.some(({ name }) => name === 'DayRoute');
    if (isOnDayRoute) {
      navigation.popTo('DayRoute');
    } else {
      navigation.popTo('AgentTabs', { screen: 'AgentHome' });
    }
  };
  const footer = (
    <ButtonRow>
      {query.data && !isRefused && (
        <Button
          variant="secondary"
          label={t('viewPackage')}
          onPress={() => navigation.popTo('PackageDetail', { packageId })}
          fills
        />
      )}
      <Button
        variant={isRefused ? 'secondary' : 'primary'}
        label={t('common:actions.done')}
        onPress={closeScreen}
        fills
      />
      {isRefused && (
        <Button
          label={t('confirmation.fix')}
          onPress={() => navigation.replace('PackageEditor', { packageId, step: 'review' })}
          fills
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <QueryView query={query}>
        {(details) =>
          details ? (
            <SubmissionOutcome details={details} />
          ) : (
            <EmptyState icon={FolderX} title={t('missing.title')} message={t('missing.message')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
