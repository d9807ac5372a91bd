import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { HomeScreen } from '@/app/activity/HomeScreen';
import { BibleScreen } from '@/app/bible/BibleScreen';
import { CongregationScreen } from '@/app/congregation/CongregationScreen';
import { GoalsScreen } from '@/app/goals/GoalsScreen';
import { TerritoriesScreen } from '@/app/territories/TerritoriesScreen';
import { WitnessingScreen } from '@/app/witnessing/WitnessingScreen';
import { EmptyState, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { MODULE_NAMES, type ModuleName } from '@/domain/settings';
import { useSettings } from '@/hooks/settings';

import { ModuleTabBar } from './ModuleTabBar';

const Tabs = createBottomTabNavigator();

export const TAB_SCREENS: Record<ModuleName, () => ComponentType> = {
  activity: () => HomeScreen,
  bible: () => BibleScreen,
  goals: () => GoalsScreen,
  territories: () => TerritoriesScreen,
  witnessing: () => WitnessingScreen,
  congregation: () => CongregationScreen,
};

export function ModuleTabs() {
  const navigation = useNavigation();
  const settings = useSettings().data;
  const moduleNames = MODULE_NAMES.filter((moduleName) => settings?.modules.includes(moduleName));

  if (moduleNames.length === 0) {
    return (
      <Screen kind="tab" title={t('common.appName')}>
        <EmptyState
          icon="apps"
          title={t('settings.noModules.title')}
          message={t('settings.noModules.message')}
          action={{ label: t('settings.noModules.action'), onPress: () => navigation.navigate('Settings') }}
        />
      </Screen>
    );
  }
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <ModuleTabBar {...props} />}>
      {moduleNames.map((moduleName) => (
        <Tabs.Screen key={moduleName} name={moduleName} getComponent={TAB_SCREENS[moduleName]} />
      ))}
    </Tabs.Navigator>
  );
}
