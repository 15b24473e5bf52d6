import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { t } from '@/i18n';
import { getContentColor, radii, sizes, spacing, useTheme } from '@/theme';

import { useCardStyle } from './Card';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { useBottomBarLayout } from './overlay/bottomBars';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_SIZE = 22;
/** What the longest label needs at the default text size, with its margins. */
const MIN_TAB_WIDTH = 66;

type FilledIconName = {
  [Name in IconName]: `${Name}-outline` extends IconName ? Name : never;
}[IconName];

/** Builds a route's `tabBarIcon` option: filled while focused, outlined otherwise. */
export function createTabIcon(name: FilledIconName): (props: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        size={ICON_SIZE}
        color={focused ? 'accent' : 'secondary'}
      />
    );
  };
}

interface TabBarProps extends BottomTabBarProps {
  /** By route name. */
  badgeCounts: Record<string, number>;
}

/** Reads each route's `title` and `tabBarIcon`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  badgeCounts,
}: TabBarProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const handleLayout = useBottomBarLayout();
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const maxFontScale = Math.max(tabWidth / MIN_TAB_WIDTH, 1);
  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md), backgroundColor: colors.background },
      ]}
    >
      <View role="tablist" style={[cardStyle, styles.bar]}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          const color = isFocused ? 'accent' : 'secondary';
          const count = badgeCounts[route.name] ?? 0;
          const label = options.title ?? route.name;

          function openTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={count > 0 ? t('components.labelWithCount', { label, count }) : label}
              aria-selected={isFocused}
              // On iOS, a long press shows the label at the user's text size.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={openTab}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.icon, isFocused && { backgroundColor: colors.tones.accent.fill }]}
              >
                {options.tabBarIcon?.({
                  focused: isFocused,
                  color: getContentColor(colors, color),
                  size: ICON_SIZE,
                })}
                <CountBadge count={count} style={styles.badge} />
              </View>
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.sm + 2, paddingTop: spacing.xs },
  bar: { flexDirection: 'row', paddingHorizontal: 2, borderRadius: radii.shiftCard },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  icon: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  badge: { position: 'absolute', top: -4, left: 28 },
});
