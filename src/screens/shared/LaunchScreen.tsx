import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Logo } from '@components/domain/Logo';
import { Column } from '@components/ui/Stack';
import { darkColors } from '@theme/colors';

/** Continues the native splash screen while the stored session loads. */
export function LaunchScreen(): ReactNode {
  return (
    <Column fills align="center" justify="center" style={styles.screen}>
      <Logo size={96} />
    </Column>
  );
}

const styles = StyleSheet.create({ screen: { backgroundColor: darkColors.background } });
