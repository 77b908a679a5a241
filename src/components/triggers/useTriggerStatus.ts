// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Workflow } from '../../model/workflow';

export interface TriggerStatus {
  /** Such as "Next run tomorrow at 07:30". */ note: string | null;
  /** Why an enabled trigger cannot fire, such as "Listener off", and how to resolve it. */ problem: {
    label: string;
    onPress(): void;
  } | null;
}

export function useTriggerStatus(_workflow: Workflow): TriggerStatus {
  return { note: null, problem: null };
}
