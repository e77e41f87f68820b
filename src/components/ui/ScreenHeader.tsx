import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTextArea } from '@hooks/useBreakpoints';
import { NARROW_TEXT_WIDTH, spacing, WIDE_TEXT_WIDTH } from '@theme/layout';
import type { TextVariant } from '@theme/typography';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Returns the largest title that fits beside two header buttons. */
function selectTitleVariant(textWidth: number): TextVariant {
  if (textWidth < NARROW_TEXT_WIDTH) {
    return 'heading';
  }
  return textWidth < WIDE_TEXT_WIDTH ? 'headline' : 'title';
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Set when title shows a name or other user text. */
  isUserText?: boolean;
  trailing?: ReactNode;
}

/** The header of a tab's screen. With leading, its title is smaller. */
export function TabHeader({
  title,
  subtitle,
  isUserText,
  leading,
  trailing,
}: HeaderProps & { leading?: ReactNode }): ReactNode {
  const textWidth = useTextArea().width;
  return (
    <Row style={styles.header}>
      {leading}
      <Column gap={0} fills>
        <Text
          role="heading"
          variant={leading ? 'heading' : selectTitleVariant(textWidth)}
          isUserText={isUserText}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing && <Row gap={8}>{trailing}</Row>}
    </Row>
  );
}

/** The header of a pushed screen. */
export function ScreenHeader({
  onBack,
  ...props
}: HeaderProps & { onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      onPress={onBack ?? navigation.goBack}
    />
  );
  return <TabHeader leading={backButton} {...props} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screenMargin, paddingTop: 8, paddingBottom: spacing.gap },
});
