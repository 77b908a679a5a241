import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to the JSON text of each stored event, oldest first. */
  readEvents(): Promise<string[]>;
  deleteEvents(eventIds: string[]): Promise<void>;
  readonly onAppend: CodegenTypes.EventEmitter<void>;
}

export const NativeEventQueue =
  TurboModuleRegistry.getEnforcing<Spec>('CuewireEventQueue');
