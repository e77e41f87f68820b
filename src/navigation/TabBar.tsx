import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { textStyles } from '@theme/typography';

const MAX_BADGE_COUNT = 99;
// Five labels share the width of the window.
const MAX_LABEL_FONT_SCALE = 1.15;

export function buildTabOptions(
  title: string,
  icon: IconComponent,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: Math.min(badgeCount, MAX_BADGE_COUNT),
    tabBarIcon: ({ focused, size }) => (
      <Icon icon={icon} size={size} color={focused ? 'onPrimary' : 'textTertiary'} />
    ),
  };
}

export function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const { title = '', tabBarBadge, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isSelected = state.index === index;
        const badgeCount = Number(tabBarBadge);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              badgeCount > 0 ? t('tabs.labelWithCount', { label: title, count: badgeCount }) : title
            }
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
              {tabBarIcon?.({ focused: isSelected, color: '', size: 20 })}
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <Text variant="captionSemiBold" color="surface" maxFontSizeMultiplier={1}>
                    {badgeCount}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant={isSelected ? 'captionSemiBold' : 'caption'}
              color={isSelected ? 'textPrimary' : 'textTertiary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={isNarrow && styles.condensedLabel}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 8 },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  selectedPill: { backgroundColor: colors.primary },
  condensedLabel: { letterSpacing: textStyles.captionCondensed.letterSpacing },
  badge: {
    position: 'absolute',
    top: -4,
    left: 33,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.error,
  },
}));
