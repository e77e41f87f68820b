import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@components/ui/Chip';
import { spacing } from '@theme/layout';

/** Floats over a list, so that it moves no row when it appears. */
export function OriginResetChip(props: { label: string; onPress: () => void }): ReactNode {
  return (
    <View style={styles.container}>
      <Chip role="button" icon={LocateFixed} isSelected {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: spacing.gap, alignSelf: 'center' },
});
