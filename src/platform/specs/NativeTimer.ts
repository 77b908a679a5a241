import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves after `delayMs`, or as soon as the timer is cancelled. */
  startTimer(timerId: number, delayMs: number): Promise<void>;
  cancelTimer(timerId: number): void;
}

export const NativeTimer =
  TurboModuleRegistry.getEnforcing<Spec>('CuewireTimer');
