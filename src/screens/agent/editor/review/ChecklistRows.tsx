import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import { getTint } from '@theme/colors';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

type RowProps = ComponentProps<typeof ListRow>;

export function CompleteStepRow(props: RowProps): ReactNode {
  return <ListRow leading={<Icon icon={CircleCheck} color="success" size={22} />} {...props} />;
}

/** The whole row is the button; actionLabel only looks like one. */
export function IncompleteStepRow({
  actionLabel,
  isPrimary,
  ...props
}: RowProps & { actionLabel: string; isPrimary: boolean }): ReactNode {
  const styles = useStyles();
  const action = (
    <View style={[styles.action, isPrimary && styles.primaryAction]}>
      <Text variant="labelSemiBold" color={isPrimary ? 'onPrimary' : 'textPrimary'} align="center">
        {actionLabel}
      </Text>
    </View>
  );
  return (
    <View style={styles.row}>
      <ListRow
        leading={<Icon icon={CircleAlert} color="error" size={22} />}
        trailing={action}
        {...props}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: getTint(colors.error) },
  action: {
    minWidth: 60,
    paddingHorizontal: 12,
    paddingVertical: 11,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  primaryAction: { backgroundColor: colors.primary },
}));
