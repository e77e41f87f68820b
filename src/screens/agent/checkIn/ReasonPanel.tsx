import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@components/domain/ErrorNotice';
import { Button } from '@components/ui/Button';
import { FieldMessage } from '@components/ui/TextField';
import { useProviderProgress } from '@hooks/queries/useProviderDetails';
import { formatDistance } from '@i18n/format';
import type { ProviderDetails } from '@models/providerProgress';
import { canMovePin, GEOFENCE_RADIUS_M, type LocatedCheckInState } from '@models/visit';
import { FixSummary } from './FixSummary';
import { MovePinSheet } from './MovePinSheet';
import { ReasonChips, type ReasonPreset } from './ReasonChips';
import { StatusPanel } from './StatusPanel';
import { TypedReasonSheet } from './TypedReasonSheet';
import type { CheckIn } from './useCheckIn';

interface ReasonDraft {
  preset: ReasonPreset | null;
  text: string;
}

export const EMPTY_REASON_DRAFT: ReasonDraft = { preset: null, text: '' };
const PIN_PRESETS: ReasonPreset[] = ['wrong_pin', 'provider_moved'];

interface ReasonPanelProps {
  details: ProviderDetails;
  checkIn: CheckIn;
  state: LocatedCheckInState;
  draft: ReasonDraft;
  onChangeDraft: (draft: ReasonDraft) => void;
}

export function ReasonPanel({
  details,
  checkIn,
  state,
  draft,
  onChangeDraft,
}: ReasonPanelProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { hasReturnedPackage } = useProviderProgress(details);
  const [openSheet, setOpenSheet] = useState<'typedReason' | 'movePin' | null>(null);
  const preset = draft.preset ?? 'other';
  const status = state.status === 'too_far' ? 'too_far' : 'outside_territory';

  const closeSheet = () => setOpenSheet(null);
  const saveVisit = (movesPin = false) => {
    closeSheet();
    const reason = preset === 'other' ? draft.text.trim() : t(`reasons.presets.${preset}`);
    checkIn.saveVisit({ reason, movesPin });
  };
  const selectPreset = (selectedPreset: ReasonPreset) => {
    onChangeDraft({ ...draft, preset: selectedPreset });
    if (selectedPreset === 'other') {
      setOpenSheet('typedReason');
    }
  };
  const logReason = () => {
    if (preset === 'other') {
      setOpenSheet('typedReason');
    } else if (PIN_PRESETS.includes(preset) && canMovePin(state)) {
      setOpenSheet('movePin');
    } else {
      saveVisit();
    }
  };

  return (
    <StatusPanel
      icon={MapPinOff}
      color="warning"
      title={t(`states.${status}.title`, { distance: formatDistance(state.distanceM) })}
      subtitle={<FixSummary state={state} />}
      message={t(`states.${status}.message`, {
        radius: formatDistance(GEOFENCE_RADIUS_M),
        name: details.provider.businessName,
      })}
      actions={
        <>
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('tryAgain')}
            onPress={checkIn.retry}
            fills
          />
          <Button label={t('reasons.log')} onPress={logReason} isLoading={checkIn.isSaving} fills />
        </>
      }
    >
      {checkIn.saveError && <ErrorNotice error={checkIn.saveError} />}
      <ReasonChips
        selectedPreset={draft.preset}
        hasReturnedPackage={hasReturnedPackage}
        onSelect={selectPreset}
      />
      {preset === 'returned_package' && <FieldMessage hint={t('reasons.returnedHint')} />}
      <TypedReasonSheet
        isOpen={openSheet === 'typedReason'}
        text={draft.text}
        onChangeText={(text) => onChangeDraft({ ...draft, text })}
        onSave={saveVisit}
        onClose={closeSheet}
      />
      <MovePinSheet isOpen={openSheet === 'movePin'} onAnswer={saveVisit} onClose={closeSheet} />
    </StatusPanel>
  );
}
