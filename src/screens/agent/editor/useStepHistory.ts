import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { type EditorStep, PACKAGE_STEPS } from '@models/package';

export const EDITOR_STEPS: EditorStep[] = [...PACKAGE_STEPS, 'review'];

interface HistoryEntry {
  step: EditorStep;
  /** Set when Verify now opened Consent, so that signing continues the verification. */
  verifiesAfterSigning?: boolean;
}

export interface StepHistory extends HistoryEntry {
  openStep: (step: EditorStep, options?: Omit<HistoryEntry, 'step'>) => void;
  openNextStep: () => void;
}

/** Android's back button returns through the opened steps before it leaves the editor. */
export function useStepHistory(initialStep: EditorStep): StepHistory {
  const [entries, setEntries] = useState<HistoryEntry[]>([{ step: initialStep }]);
  const currentEntry = entries.at(-1) ?? { step: initialStep };
  const hasPreviousEntry = entries.length > 1;

  useFocusEffect(
    useCallback(() => {
      if (!hasPreviousEntry) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setEntries((current) => current.slice(0, -1));
        return true;
      });
      return () => subscription.remove();
    }, [hasPreviousEntry]),
  );

  const openStep: StepHistory['openStep'] = (step, options) =>
    setEntries((current) => {
      // Returning to an opened step drops the later entries, so the history has no cycle.
      const index = current.findIndex((entry) => entry.step === step);
      return [...(index === -1 ? current : current.slice(0, index)), { step, ...options }];
    });

  const nextStep = EDITOR_STEPS[EDITOR_STEPS.indexOf(currentEntry.step) + 1] ?? 'review';
  return { ...currentEntry, openStep, openNextStep: () => openStep(nextStep) };
}
