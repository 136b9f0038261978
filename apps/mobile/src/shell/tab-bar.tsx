import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { openAddPanel } from '@/services/import/add-panel';
import { Icon, type IconName, radii, shadows, Text, themedStyles, TIGHT_TEXT_SCALE, Touchable } from '@/ui';
import * as strings from '@/ui/strings';

const { tabs } = strings.common;
const TABS: { route: string; label: string; icon: IconName; activeIcon: IconName }[] = [
  { route: 'index', label: tabs.library, icon: 'library-outline', activeIcon: 'library' },
  { route: 'annotations', label: tabs.annotations, icon: 'bookmarks-outline', activeIcon: 'bookmarks' },
  { route: 'discover', label: tabs.discover, icon: 'compass-outline', activeIcon: 'compass' },
  { route: 'settings', label: tabs.settings, icon: 'settings-outline', activeIcon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const buttons = TABS.map(({ route, label, icon, activeIcon }) => {
    const active = state.routes[state.index]?.name === route;
    const tone = active ? 'accentText' : 'muted';
    return (
      <Touchable
        key={route}
        role="tab"
        aria-label={label}
        aria-selected={active}
        onPress={() => navigation.navigate(route)}
        style={styles.tab}
      >
        <Icon name={active ? activeIcon : icon} tone={tone} />
        <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {label}
        </Text>
      </Touchable>
    );
  });
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {buttons.slice(0, 2)}
        <View style={styles.tab} />
        {buttons.slice(2)}
      </View>
      <Touchable aria-label={tabs.add} onPress={openAddPanel} style={styles.add}>
        <Icon name="add" size={30} tone="onAccentFill" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { borderTopWidth: 1, borderColor: colours.border, backgroundColor: colours.background },
  tabs: { flexDirection: 'row', height: Platform.OS === 'ios' ? 52 : 56 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  add: {
    position: 'absolute',
    top: -18,
    alignSelf: 'center',
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.accentFill,
    boxShadow: shadows.raised,
  },
}));
