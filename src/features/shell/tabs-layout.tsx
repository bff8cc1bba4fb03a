import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Archive from 'lucide-react-native/icons/archive';
import AtSign from 'lucide-react-native/icons/at-sign';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

import { BottomBar, BottomBarItem } from '../../ui/bottom-bar';
import { SetTabBarHiddenContext } from '../../ui/screen/contexts';

const TABS = [
  { name: '(archive)', label: 'Archive', icon: Archive },
  { name: 'search', label: 'Search', icon: Search },
  { name: 'accounts', label: 'Accounts', icon: AtSign },
  { name: 'settings', label: 'Settings', icon: Settings },
];

export function TabsLayout() {
  const [isTabBarHidden, setTabBarHidden] = useState(false);
  return (
    <SetTabBarHiddenContext value={setTabBarHidden}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (isTabBarHidden ? null : <TabBar {...props} />)}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </SetTabBarHiddenContext>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <BottomBar role="tablist">
      {TABS.map(({ name, label, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        const isSelected = route === state.routes[state.index];
        const selectTab = () => {
          // On this event, the selected tab's stack returns to its first screen.
          navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
          if (!isSelected) {
            navigation.navigate(name);
          }
        };
        return (
          <BottomBarItem
            key={name}
            label={label}
            icon={icon}
            color={isSelected ? 'accent' : 'textSecondary'}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </BottomBar>
  );
}
