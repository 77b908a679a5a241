import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Database from 'lucide-react-native/icons/database';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactNode } from 'react';
import { createTabIcon, renderTabBar } from '../../components/layout';
import type { TabRouteParams } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { DataScreen } from '../../screens/data/DataScreen';
import { RunsScreen } from '../../screens/runs/RunsScreen';
import { WorkflowsScreen } from '../../screens/workflows/WorkflowsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator<TabRouteParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Workflows"
        component={WorkflowsScreen}
        options={{
          title: t('shell.tabs.workflows'),
          tabBarIcon: createTabIcon(Workflow),
        }}
      />
      <Tab.Screen
        name="Runs"
        component={RunsScreen}
        options={{
          title: t('shell.tabs.runs'),
          tabBarIcon: createTabIcon(History),
        }}
      />
      <Tab.Screen
        name="Data"
        component={DataScreen}
        options={{
          title: t('shell.tabs.data'),
          tabBarIcon: createTabIcon(Database),
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{
          title: t('shell.tabs.settings'),
          tabBarIcon: createTabIcon(Settings),
        }}
      />
    </Tab.Navigator>
  );
}
