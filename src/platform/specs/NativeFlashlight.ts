import { TurboModuleRegistry, type TurboModule } from 'react-native';

type State = 'on' | 'off' | 'busy' | 'unsupported';

export interface Spec extends TurboModule {
  getState(): Promise<State>;
  /** Resolves to the state after the attempt. */
  setState(isOn: boolean): Promise<State>;
}

export const NativeFlashlight =
  TurboModuleRegistry.getEnforcing<Spec>('CuewireFlashlight');
