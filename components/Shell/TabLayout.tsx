import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITED_FONT_SCALE, FORM_MAX_WIDTH } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

const TABS: { name: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { name: 'following', label: 'Following', icon: 'star-outline', selectedIcon: 'star' },
  { name: 'manage', label: 'Manage', icon: 'clipboard-outline', selectedIcon: 'clipboard' },
  { name: 'account', label: 'Account', icon: 'person-outline', selectedIcon: 'person' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon, selectedIcon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
              <AppText variant="caption" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.page },
  tabs: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
