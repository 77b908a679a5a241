import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `radio` is `wifi` or `bluetooth`. */
  getState(radio: string): Promise<'on' | 'off' | 'unsupported'>;
  /** Resolves to `false` when Android refuses the change. */
  setState(radio: string, isOn: boolean): Promise<boolean>;
}

export const NativeRadios =
  TurboModuleRegistry.getEnforcing<Spec>('CuewireRadios');
