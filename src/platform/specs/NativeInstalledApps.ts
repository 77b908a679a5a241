import { TurboModuleRegistry, type TurboModule } from 'react-native';

type App = { packageName: string; label: string; iconUri: string };

export interface Spec extends TurboModule {
  listApps(): Promise<App[]>;
  getAppLabel(packageName: string): Promise<string | null>;
}

export const NativeInstalledApps = TurboModuleRegistry.getEnforcing<Spec>(
  'CuewireInstalledApps',
);
