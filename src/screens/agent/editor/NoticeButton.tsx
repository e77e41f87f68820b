import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@components/ui/Button';

/** The action inside a Notice. */
export function NoticeButton(props: ButtonProps): ReactNode {
  return (
    <View style={styles.container}>
      <Button variant="secondary" isCompact {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 6, marginBottom: 2 },
});
