import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@components/ui/Icon';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { MIN_TOUCH_TARGET, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

interface ConsentCheckboxProps {
  isChecked: boolean;
  onPress: () => void;
}

export function ConsentCheckbox({ isChecked, onPress }: ConsentCheckboxProps): ReactNode {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <Column align="center" justify="center" style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon icon={Check} color="onPrimary" size={18} />}
      </Column>
      <Column fills>
        <Text variant="labelSemiBold">{t('consent.statement')}</Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  box: {
    width: 28,
    height: 28,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textTertiary,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
