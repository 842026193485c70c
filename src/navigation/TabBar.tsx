import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../components/common/AppPressable';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { createThemedStyles } from '../styles/createThemedStyles';
import { radii, spacing } from '../styles/tokens';
import type { TabParamList } from './routeTypes';
import { tabScreens } from './tabScreens';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                icon={tabScreens[route.name as keyof TabParamList].icon}
                size={22}
                color={isSelected ? 'contribution' : 'muted'}
              />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {route.name}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    // Android drops the radius of a view that gains its background later, unless the view clips.
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: theme.tones.contribution.tint },
}));
