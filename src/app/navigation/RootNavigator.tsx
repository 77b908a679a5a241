import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { RootRouteParams } from '../../hooks/useAppNavigation';
import { TableScreen } from '../../screens/data/TableScreen';
import { EditorScreen } from '../../screens/editor/EditorScreen';
import { RunScreen } from '../../screens/runs/RunScreen';
import { SamplePayloadScreen } from '../../screens/runs/SamplePayloadScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import { PermissionScreen } from '../../screens/settings/PermissionScreen';
import { ProviderSettingsScreen } from '../../screens/settings/ProviderSettingsScreen';
import { SecretsScreen } from '../../screens/settings/SecretsScreen';
import { WebhookSettingsScreen } from '../../screens/settings/WebhookSettingsScreen';
import { TemplatesScreen } from '../../screens/workflows/TemplatesScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRouteParams>();

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Editor"
        component={EditorScreen}
        // Two editors of one workflow would overwrite each other's saves.
        getId={({ params }) => params.workflowId}
      />
      <Stack.Screen name="Run" component={RunScreen} />
      <Stack.Screen name="SamplePayload" component={SamplePayloadScreen} />
      <Stack.Screen name="Table" component={TableScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen
        name="ProviderSettings"
        component={ProviderSettingsScreen}
      />
      <Stack.Screen name="WebhookSettings" component={WebhookSettingsScreen} />
      <Stack.Screen name="Secrets" component={SecretsScreen} />
      <Stack.Screen name="Permission" component={PermissionScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
