import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationRemedy } from '@components/domain/useLocationRemedy';
import { Button } from '@components/ui/Button';
import { useProviderProgress } from '@hooks/queries/useProviderDetails';
import type { ProviderDetails } from '@models/providerProgress';
import { describeError } from '@services/describeError';
import { OpenPackageButton } from './OpenPackageButton';
import { EMPTY_REASON_DRAFT, ReasonPanel } from './ReasonPanel';
import { StatusPanel } from './StatusPanel';
import type { CheckIn } from './useCheckIn';
import { WaitingPanel } from './WaitingPanel';

interface LivePanelProps {
  details: ProviderDetails;
  checkIn: CheckIn;
}

/** The panel for each state before the visit is saved. */
export function LivePanel({ details, checkIn }: LivePanelProps): ReactNode {
  const remedy = useLocationRemedy(checkIn);
  // Held here, so that losing the fix does not lose a typed reason.
  const [reasonDraft, setReasonDraft] = useState(EMPTY_REASON_DRAFT);
  if (remedy) {
    return (
      <StatusPanel
        icon={LocateOff}
        color="warning"
        title={remedy.title}
        message={remedy.message}
        actions={<Button {...remedy.action} fills />}
      />
    );
  }
  const { state } = checkIn;
  switch (state.status) {
    case 'locating':
    case 'low_accuracy':
      return <WaitingPanel state={state} remainingSeconds={checkIn.remainingSeconds} />;
    case 'no_fix':
      return <NoFixPanel details={details} checkIn={checkIn} />;
    case 'too_far':
    case 'outside_territory':
      return (
        <ReasonPanel
          details={details}
          checkIn={checkIn}
          state={state}
          draft={reasonDraft}
          onChangeDraft={setReasonDraft}
        />
      );
    case 'accepted':
      return <SavingPanel checkIn={checkIn} />;
  }
}

function NoFixPanel({ details, checkIn }: LivePanelProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { packageAction } = useProviderProgress(details);
  const canEditPackage = packageAction !== null && packageAction.kind !== 'view';
  return (
    <StatusPanel
      icon={Satellite}
      color="warning"
      title={t('states.no_fix.title')}
      message={t(canEditPackage ? 'states.no_fix.draftMessage' : 'states.no_fix.message')}
      actions={
        <>
          {canEditPackage && <OpenPackageButton details={details} variant="secondary" />}
          <Button icon={LocateFixed} label={t('tryAgain')} onPress={checkIn.retry} fills />
        </>
      }
    />
  );
}

function SavingPanel({ checkIn: { saveError, saveVisit } }: { checkIn: CheckIn }): ReactNode {
  const { t } = useTranslation('checkIn');
  return saveError ? (
    <StatusPanel
      icon={CircleAlert}
      color="error"
      title={t('notSaved')}
      message={describeError(saveError)}
      actions={<Button label={t('tryAgain')} onPress={() => saveVisit({ reason: null })} fills />}
    />
  ) : (
    <StatusPanel
      icon={LocateFixed}
      color="success"
      title={t('states.accepted.title')}
      message={t('states.accepted.message')}
    />
  );
}
