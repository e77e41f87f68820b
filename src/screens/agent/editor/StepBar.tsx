import Check from 'lucide-react-native/icons/check';
import Hash from 'lucide-react-native/icons/hash';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { Row } from '@components/ui/Stack';
import { Touchable } from '@components/ui/Touchable';
import { hasUnchangedReturnedPhotos } from '@models/checklist';
import type { EditorStep } from '@models/package';
import type { ColorName } from '@theme/colors';
import { radii, spacing } from '@theme/layout';
import { useTheme } from '@theme/theme';
import { EDITOR_STEPS, type PackageEditor, type StepProps } from './usePackageEditor';

type StepState = 'open' | 'missing' | 'returned' | 'complete';

const STEP_ICONS = {
  identity: Hash,
  documents: IdCard,
  profile: UserRound,
  categories: Wrench,
  portfolio: Images,
  consent: PenLine,
  review: ListChecks,
};

const STATE_COLORS = {
  current: { bar: 'primary', icon: 'primaryForeground' },
  complete: { bar: 'success', icon: 'success' },
  returned: { bar: 'warning', icon: 'warning' },
  missing: { bar: 'error', icon: 'error' },
  open: { bar: 'border', icon: 'textTertiary' },
} satisfies Record<StepState | 'current', Record<'bar' | 'icon', ColorName>>;

const SEGMENT_PADDING = 3;

function getStepState(
  { checklist, details, step: currentStep }: PackageEditor,
  step: EditorStep,
): StepState {
  if (step === 'review') {
    return 'open';
  }
  if (checklist.incompleteSteps.includes(step)) {
    // An incomplete step is an error only once the agent has reached Review.
    return currentStep === 'review' ? 'missing' : 'open';
  }
  return hasUnchangedReturnedPhotos(details, step) ? 'returned' : 'complete';
}

function StepSegment({ editor, step }: StepProps & { step: EditorStep }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { colors } = useTheme();
  const isCurrent = step === editor.step;
  const state = getStepState(editor, step);
  const stateColors = STATE_COLORS[isCurrent ? 'current' : state];
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      aria-label={t(`stepStates.${state}`, {
        step: t(`common:packageStep.${step}`),
      })}
      onPress={() => editor.openStep(step)}
      style={styles.segment}
    >
      <View style={[styles.bar, { backgroundColor: colors[stateColors.bar] }]} />
      <Row gap={1} justify="center">
        <Icon icon={STEP_ICONS[step]} color={stateColors.icon} size={16} />
        {state === 'complete' && <Icon icon={Check} color={stateColors.icon} size={11} />}
        {state === 'returned' && <Icon icon={Undo2} color={stateColors.icon} size={11} />}
      </Row>
    </Touchable>
  );
}

/** Shows the state of each step, and opens any of them. */
export function StepBar({ editor }: StepProps): ReactNode {
  return (
    <Row role="tablist" gap={0} style={styles.steps}>
      {EDITOR_STEPS.map((step) => (
        <StepSegment key={step} editor={editor} step={step} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the header's bottom padding.
  steps: { marginTop: -10, paddingHorizontal: spacing.screenMargin - SEGMENT_PADDING },
  segment: {
    flex: 1,
    gap: 6,
    paddingHorizontal: SEGMENT_PADDING,
    paddingTop: 10,
    paddingBottom: spacing.gap,
  },
  bar: { height: 4, borderRadius: radii.pill },
});
