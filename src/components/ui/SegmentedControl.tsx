import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  choices: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Switches between two or three views of a screen. */
export function SegmentedControl<Value extends string>({
  choices,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {choices.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'labelSemiBold' : 'label'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    justifyContent: 'center',
    borderRadius: radii.input - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surface },
}));
