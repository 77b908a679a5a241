import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setWatchedPackages(packageNames: string[]): Promise<void>;
  sendReply(
    notificationKey: string,
    text: string,
  ): Promise<'sent' | 'dismissed' | 'unsupported'>;
}

export const NativeNotificationListener =
  TurboModuleRegistry.getEnforcing<Spec>('CuewireNotificationListener');
