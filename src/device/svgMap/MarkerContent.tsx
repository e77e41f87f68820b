import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapMarker } from '@device/map';

/** Exposes a marker as a button, an image or decoration. */
export function MarkerContent({ content, label, onPress }: MapMarker): ReactNode {
  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        {content}
      </Pressable>
    );
  }
  return label ? (
    <View accessible role="img" aria-label={label} style={styles.content}>
      {content}
    </View>
  ) : (
    <View aria-hidden style={styles.content}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
