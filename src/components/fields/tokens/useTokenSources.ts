import { useEffect, useMemo, useState } from 'react';
import { getNowValue } from '../../../engine/stepContext';
import { useServices } from '../../../hooks/useServices';
import { useSummaryContext } from '../../../hooks/useSummaryContext';
import type { Workflow } from '../../../model/workflow';
import {
  listTokenSources,
  type SampleData,
  type TokenSource,
} from '../../../workflow/samples/tokenSources';

type StoredSamples = Pick<SampleData, 'latestRun' | 'samplePayload'>;

/** Lists the node's token sources: with examples at first, then with stored values. */
export function useTokenSources(
  workflow: Workflow,
  nodeId: string,
  triedOutputs: SampleData['triedOutputs'],
): TokenSource[] {
  const { platform, runs, workflows } = useServices();
  const summaryContext = useSummaryContext();
  const [storedSamples, setStoredSamples] = useState<StoredSamples>({
    latestRun: null,
    samplePayload: null,
  });
  const workflowId = workflow.id;

  useEffect(() => {
    Promise.all([
      runs.findLatestRun({ workflowId }),
      workflows.getLocalState(workflowId),
    ]).then(
      ([latestRun, { samplePayload }]) => {
        if (latestRun || samplePayload) {
          setStoredSamples({ latestRun, samplePayload });
        }
      },
      // The examples remain, and the picker labels them as such.
      () => undefined,
    );
  }, [runs, workflows, workflowId]);

  return useMemo(
    () =>
      listTokenSources(workflow, nodeId, {
        ...storedSamples,
        triedOutputs,
        summaryContext,
        nowValue: getNowValue(platform.clock.now()),
      }),
    [workflow, nodeId, storedSamples, triedOutputs, summaryContext, platform],
  );
}
