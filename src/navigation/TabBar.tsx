import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { defineStyles } from '@/src/theme/defineStyles';

import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Atlas: 'book',
  Progress: 'stats-chart',
  Settings: 'settings',
} as const;
// The largest scale at which four labels fit on the narrowest phone.
const MAX_LABEL_SCALE = 1.4;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort, isTwoColumn } = useScreenLayout();

  function openTab(route: Route<string>): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={[styles.tab, isShort && isTwoColumn && styles.inlineTab]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={isSelected ? 'textOnFill' : 'textMuted'}
              />
            </View>
            <AppText
              variant="captionStrong"
              color={isSelected ? 'textHeading' : 'textMuted'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, maxWidth: 130, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  inlineTab: { maxWidth: 160, flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  pill: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
