import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The alarm is inexact when exact alarms are not permitted. */
  setAlarm(triggerAtMs: number): Promise<void>;
  cancelAlarm(): Promise<void>;
}

export const NativeAlarm =
  TurboModuleRegistry.getEnforcing<Spec>('CuewireAlarm');
