import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useStyles } from '../hooks/useStyles';
import { useTabBadges } from '../hooks/useTabBadges';
import { defineStyles, MAX_FONT_SCALE } from '../utils/theme';
import type { TabDefinition } from './roleTabs';

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps extends BottomTabBarProps {
  tabs: TabDefinition[];
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  label: { minWidth: 56 },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.xs },
}));

/** Sizes tabs by their labels: in five equal columns, "Measurements" does not fit a small phone. */
export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const badgeCounts = useTabBadges();

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.map(({ name, label, icon, badge }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'brand' : 'inkFaint';
        const badgeCount = badge ? badgeCounts[badge] : 0;
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} tone={tone} />
            <AppText
              variant="tab"
              tone={tone}
              weight={isSelected ? 'bold' : 'medium'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              style={styles.label}
            >
              {label}
            </AppText>
            <CountBadge count={badgeCount} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}
