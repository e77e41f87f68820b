import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { Icon } from './Icon';

/** The indicator of a checkbox. Its pressable parent carries the role and the state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} color="surface" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
}));
