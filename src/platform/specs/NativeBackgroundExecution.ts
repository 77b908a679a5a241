import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setExecuting(isExecuting: boolean): void;
  setListening(isListening: boolean): void;
}

export const NativeBackgroundExecution = TurboModuleRegistry.getEnforcing<Spec>(
  'CuewireBackgroundExecution',
);
