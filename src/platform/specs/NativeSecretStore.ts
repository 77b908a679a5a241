import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
  deleteAllSecrets(): Promise<void>;
}

export const NativeSecretStore =
  TurboModuleRegistry.getEnforcing<Spec>('CuewireSecretStore');
