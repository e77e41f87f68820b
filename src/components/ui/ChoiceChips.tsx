import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, CHIP_HIT_SLOP, ChipBar } from './Chip';

interface ChoiceChipsProps<Value> {
  choices: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Rendered before the choices. */
  children?: ReactNode;
}

/** One line of chips that scrolls to the selected one. */
export function ChoiceChips<Value>({
  choices,
  selectedValue,
  onSelect,
  children,
}: ChoiceChipsProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const selectedCenterX = centersByValue[String(selectedValue)] ?? 0;
  const isFirstSelected = selectedValue === choices[0]?.value;
  const scrollX = isFirstSelected ? 0 : Math.max(0, selectedCenterX - windowWidth / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [isMotionReduced, scrollX]);

  function storeCenter(value: Value, event: LayoutChangeEvent): void {
    const { x, width } = event.nativeEvent.layout;
    setCentersByValue((centers) => ({ ...centers, [String(value)]: x + width / 2 }));
  }

  return (
    <ChipBar ref={scrollViewRef}>
      {children}
      {choices.map(({ value, label }) => (
        <View
          key={String(value)}
          onLayout={(event) => storeCenter(value, event)}
          style={styles.slot}
        >
          <Chip
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        </View>
      ))}
    </ChipBar>
  );
}

// A chip's hit slop does not extend past its parent, so the parent covers it.
const styles = StyleSheet.create({
  slot: { marginVertical: -CHIP_HIT_SLOP, paddingVertical: CHIP_HIT_SLOP },
});
