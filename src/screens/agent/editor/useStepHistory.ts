import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useBackButton } from '@hooks/useBackButton';
import type { EditorStep } from '@models/package';

interface HistoryEntry {
  step: EditorStep;
  /** Set when Verify now opened Consent, so that signing continues the verification. */
  verifiesAfterSigning?: boolean;
}

export interface StepHistory extends HistoryEntry {
  openStep: (step: EditorStep, options?: Omit<HistoryEntry, 'step'>) => void;
}

/** Android's back button returns through the opened steps before it leaves the editor. */
export function useStepHistory(initialStep: EditorStep): StepHistory {
  const [entries, setEntries] = useState<HistoryEntry[]>([{ step: initialStep }]);
  const currentEntry = entries.at(-1) ?? { step: initialStep };
  const isFocused = useIsFocused();
  useBackButton(isFocused && entries.length > 1, () => setEntries(entries.slice(0, -1)));

  const openStep: StepHistory['openStep'] = (step, options) =>
    setEntries((current) => {
      // Returning to an opened step drops the later entries, so the history has no cycle.
      const index = current.findIndex((entry) => entry.step === step);
      return [...(index === -1 ? current : current.slice(0, index)), { step, ...options }];
    });

  return { ...currentEntry, openStep };
}
