import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSummaryContext } from '../../hooks/useSummaryContext';
import type { Workflow } from '../../model/workflow';
import { useExclusiveAction } from './useExclusiveAction';
import { useRunPreflight } from './useRunPreflight';
import { useRunStarter } from './useRunStarter';
import {
  canSkipDelays,
  createSamplePayload,
  getTrigger,
} from './workflowTrigger';

/** Returns a function that validates `workflow`, asks what is needed, starts the run and opens it. It never rejects. */
export function useRunLauncher(): (
  workflow: Workflow,
  origin: 'test' | 'manual',
) => Promise<void> {
  const navigation = useAppNavigation();
  const summaryContext = useSummaryContext();
  const runExclusively = useExclusiveAction();
  const confirmRun = useRunPreflight();
  const startRun = useRunStarter('navigate');

  return (workflow, origin) =>
    runExclusively(async () => {
      if (!(await confirmRun(workflow))) {
        return;
      }
      if (
        getTrigger(workflow).trigger.payloadEditor !== 'none' ||
        canSkipDelays(workflow, origin)
      ) {
        navigation.navigate('SamplePayload', { workflow, origin });
        return;
      }
      await startRun({
        workflow,
        origin,
        triggerPayload: createSamplePayload(workflow, summaryContext),
      });
    });
}
