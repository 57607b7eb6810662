import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { ReadOnlyBanner } from '@/components/settings/UpgradeSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { COLUMN_WIDTH, usePalette } from '@/constants/theme';
import { t } from '@/locales/i18n';

// It is off by default in the browser, where the keyboard would then reach the tabs underneath.
if (Platform.OS === 'web') enableScreens();

const TAB_ICONS = {
  index: 'home',
  accounts: 'bank',
  activity: 'list',
  plan: 'pie-chart',
  goals: 'flag',
} satisfies Record<string, IconName>;
const TAB_NAMES = Object.keys(TAB_ICONS) as (keyof typeof TAB_ICONS)[];

/** Drawn here so that it keeps to the app's column on a wide window. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const theme = usePalette();
  return (
    <View
      style={[styles.bar, { backgroundColor: theme.card, borderColor: theme.border, paddingBottom: insets.bottom }]}
    >
      <View style={styles.column}>
        <ReadOnlyBanner />
        <View role="tablist" style={styles.tabs}>
          {TAB_NAMES.map((name) => {
            const selected = state.routes[state.index]?.name === name;
            const ink = selected ? 'link' : 'muted';
            return (
              <Touch
                key={name}
                role="tab"
                aria-selected={selected}
                aria-label={t(`shell.tab.${name}`)}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={TAB_ICONS[name]} size={20} ink={ink} />
                <Text variant={selected ? 'badge' : 'caption'} ink={ink} numberOfLines={1} mostScale={1.1}>
                  {t(`shell.tab.${name}`)}
                </Text>
              </Touch>
            );
          })}
        </View>
      </View>
    </View>
  );
}

export function MainTabs(): ReactElement {
  const backgroundColor = usePalette().page;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      backBehavior="history"
      detachInactiveScreens
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, height: 56 },
});
