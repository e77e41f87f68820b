import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/ui/Chip';
import { Row } from '@components/ui/Stack';

const REASON_PRESETS = [
  'returned_package',
  'wrong_pin',
  'provider_moved',
  'road_closed',
  'job_site',
  'other',
] as const;

export type ReasonPreset = (typeof REASON_PRESETS)[number];

interface ReasonChipsProps {
  selectedPreset: ReasonPreset | null;
  hasReturnedPackage: boolean;
  onSelect: (preset: ReasonPreset) => void;
}

export function ReasonChips({
  selectedPreset,
  hasReturnedPackage,
  onSelect,
}: ReasonChipsProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const presets = REASON_PRESETS.filter(
    (preset) => preset !== 'returned_package' || hasReturnedPackage,
  );
  return (
    <Row role="radiogroup" aria-label={t('reasons.presetsLabel')} gap={8} wraps>
      {presets.map((preset) => (
        <Chip
          key={preset}
          label={t(`reasons.presets.${preset}`)}
          isSelected={preset === selectedPreset}
          onPress={() => onSelect(preset)}
        />
      ))}
    </Row>
  );
}
