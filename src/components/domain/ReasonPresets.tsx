import type { ReactNode } from 'react';

import { Chip } from '@components/ui/Chip';
import { Row } from '@components/ui/Stack';
import { applyPreset } from './applyPreset';

interface ReasonPresetsProps {
  presetTexts: string[];
  reason: string;
  onChange: (reason: string) => void;
}

/** Chips that set the start of a typed reason. */
export function ReasonPresets({ presetTexts, reason, onChange }: ReasonPresetsProps): ReactNode {
  return (
    <Row role="radiogroup" gap={8} wraps>
      {presetTexts.map((text) => (
        <Chip
          key={text}
          label={text}
          isSelected={reason.startsWith(text)}
          onPress={() => onChange(applyPreset(reason, text, presetTexts))}
        />
      ))}
    </Row>
  );
}
