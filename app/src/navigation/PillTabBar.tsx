import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../components/ui';
import { colors, radius, shadows, space } from '../theme';
import type { TabName } from './tabs';

interface Props extends BottomTabBarProps {
  underMore: TabName;
}

const ICONS = {
  Home: 'home',
  Students: 'people',
  Dues: 'wallet',
  Reminders: 'notifications',
  Batches: 'albums',
  More: 'grid',
} as const satisfies Record<TabName, IconName>;

/** It takes its own room under the page, so it never covers content. */
export function PillTabBar({ state, navigation, insets, underMore }: Props): ReactElement {
  const { t } = useTranslation();
  const open = state.routes[state.index]?.name;
  const lit = open === underMore ? 'More' : open;
  return (
    <View role="tablist" style={[styles.bar, { marginBottom: Math.max(insets.bottom, space.md) }]}>
      {state.routes
        .filter((route) => route.name !== underMore)
        .map((route) => {
          const name = route.name as TabName;
          const selected = name === lit;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={selected}
              onPress={() => navigation.navigate(name, route.params)}
              style={styles.tab}
            >
              <View style={[styles.square, selected && styles.lit]}>
                <Icon
                  name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={21}
                  color={selected ? colors.onSolid : colors.muted}
                />
              </View>
              <AppText
                variant="caption"
                tone={selected ? 'primary' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 68,
    marginHorizontal: space.gutter,
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: 30,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  tab: { flexGrow: 1, minWidth: 48, alignItems: 'center', justifyContent: 'center', gap: 2 },
  square: {
    width: 40,
    height: 36,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lit: { backgroundColor: colors.primary },
  label: { letterSpacing: -0.2 },
});
