import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `packageName` is set when `kind` is `app`. */
type Target = { kind: string; packageName?: string };

export interface Spec extends TurboModule {
  canStartActivity(): Promise<boolean>;
  startActivity(target: Target): Promise<boolean>;
  postActivityNotification(
    target: Target,
    channelName: string,
    title: string,
    text: string,
  ): Promise<boolean>;
}

export const NativeActivityLauncher = TurboModuleRegistry.getEnforcing<Spec>(
  'CuewireActivityLauncher',
);
