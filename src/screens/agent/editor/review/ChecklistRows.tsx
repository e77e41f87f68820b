import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StatusAppearance } from '@components/ui/Badge';
import { Icon } from '@components/ui/Icon';
import { ListRow } from '@components/ui/ListRow';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { getTint } from '@theme/colors';
import { radii, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

interface StepRowProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** The icon is outside ListRow, which would omit it on a narrow screen. */
function StepRow({
  icon,
  color,
  onPress,
  ...rowProps
}: StepRowProps & StatusAppearance): ReactNode {
  const styles = useStyles();
  const content = (
    <Row gap={0} style={styles.row}>
      <Icon icon={icon} color={color} size={22} />
      <View style={styles.text}>
        <ListRow {...rowProps} />
      </View>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A warning does not prevent a submission. */
export function CompleteStepRow({
  trailing,
  hasWarning,
  ...props
}: StepRowProps & { hasWarning: boolean }): ReactNode {
  const chevron = props.onPress && <Icon icon={ChevronRight} color="textTertiary" />;
  return (
    <StepRow
      icon={hasWarning ? TriangleAlert : CircleCheck}
      color={hasWarning ? 'warning' : 'success'}
      trailing={trailing ?? chevron}
      {...props}
    />
  );
}

/** The whole row is the button; actionLabel only looks like one. */
export function IncompleteStepRow({
  actionLabel,
  isPrimary,
  ...props
}: StepRowProps & { actionLabel: string; isPrimary: boolean }): ReactNode {
  const styles = useStyles();
  const action = (
    <View style={[styles.action, isPrimary && styles.primaryAction]}>
      <Text variant="labelSemiBold" color={isPrimary ? 'onPrimary' : 'textPrimary'} align="center">
        {actionLabel}
      </Text>
    </View>
  );
  return (
    <View style={styles.incomplete}>
      <StepRow icon={CircleAlert} color="error" trailing={action} {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingLeft: spacing.cardPadding },
  text: { flex: 1, marginLeft: spacing.gap - spacing.cardPadding },
  incomplete: { backgroundColor: getTint(colors.error) },
  action: {
    minWidth: 60,
    paddingHorizontal: 12,
    paddingVertical: 11,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  primaryAction: { backgroundColor: colors.primary },
}));
