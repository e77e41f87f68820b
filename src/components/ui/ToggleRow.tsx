import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function ToggleRow({
  icon,
  title,
  subtitle,
  value,
  onChange,
  isDisabled,
}: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const toggle = (
    <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} />}
        keepsLeading
        trailing={toggle}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textTertiary },
  thumbOn: { backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
}));
