import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@components/ui/Text';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

const DIAMETER = 22;

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role="img"
      aria-label={t('unread', { count })}
      style={[styles.badge, { minWidth: DIAMETER * fontScale }]}
    >
      <Text variant="captionSemiBold" color="onPrimary" align="center">
        {count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
