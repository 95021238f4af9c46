import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, type IconName, Tappable } from '../components';
import { TAB_ROLE } from '../constants/roles';
import { colors, layouts, radii, spacing } from '../constants/theme';
import { useLocale } from '../hooks';
import type { TabParams } from './types';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Calendar: 'calendar-month',
  Templates: 'cards-outline',
  Reports: 'chart-box-outline',
  Indicators: 'chart-line',
  Settings: 'cog-outline',
};

const CapsuleTabBar: FC<BottomTabBarProps> = ({ state, navigation, insets }) => {
  const { t } = useLocale();
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom - spacing.small, spacing.small) }]}>
      <View role="tablist" style={styles.capsule}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isCurrent = index === state.index;
          const color = isCurrent ? colors.text : colors.secondaryText;
          return (
            <Tappable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isCurrent}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isCurrent && styles.current]}
            >
              <Icon name={TAB_ICONS[name]} size={23} color={color} />
              <Text numberOfLines={1} allowFontScaling={false} style={[styles.label, { color }]}>
                {t(`tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: { paddingTop: 6, paddingHorizontal: '3%', backgroundColor: colors.background },
  capsule: {
    ...layouts.column,
    maxWidth: 480,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  // Tabs grow from their labels' widths, so that long translations fit a narrow phone.
  tab: { ...layouts.centered, flexGrow: 1, flexShrink: 1, minWidth: 44, height: 50, gap: 1, borderRadius: 25 },
  current: { backgroundColor: colors.divider },
  label: { fontSize: 10.5, fontWeight: '600' },
});

export default CapsuleTabBar;
