import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getRandomHex(byteCount: number): Promise<string>;
}

export const NativeSecureRandom = TurboModuleRegistry.getEnforcing<Spec>(
  'CuewireSecureRandom',
);
