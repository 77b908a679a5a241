import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { JsonObject } from '../../../model/json';
import type { Step } from '../../../model/run';
import type { WorkflowNode } from '../../../model/workflow';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { TokenSource } from '../../../workflow/samples/tokenSources';
import {
  createTryValues,
  listTrySamples,
  type SampleEdits,
  type TrySample,
} from '../../../workflow/samples/trySamples';
import { useCostWarning } from '../../ai/useCostWarning';
import { isSameConfig } from '../nodeFormRules';
import type { NodeForm } from '../useNodeForm';

export type TryOutcome =
  | { status: 'idle' | 'running' }
  | { status: 'notStarted'; message: string }
  | { status: 'finished'; node: WorkflowNode; edits: SampleEdits; step: Step };

/** An output, and the config that produced it. */
export interface TryResult {
  config: JsonObject;
  output: JsonObject;
}

interface TryItOptions {
  workflowId: string;
  form: NodeForm;
  sources: readonly TokenSource[];
  /** Receives the result of a successful step. */
  onSuccess(result: TryResult): void;
  /** Called when the step starts, and when its result arrives. */
  onProgress(): void;
}

export interface TryIt {
  samples: TrySample[];
  edits: SampleEdits;
  outcome: TryOutcome;
  isRunning: boolean;
  /** True when the config or a sample has changed since the result. */
  isOutdated: boolean;
  editSample(sampleId: string, text: string): void;
  start(): Promise<void>;
  cancel(): void;
}

/** Runs the form's node on sample values. Unmounting cancels the step. */
export function useTryIt({
  workflowId,
  form,
  sources,
  onSuccess,
  onProgress,
}: TryItOptions): TryIt {
  const { runs } = useServices();
  const confirmCost = useCostWarning();
  const [edits, setEdits] = useState<SampleEdits>({});
  const [outcome, setOutcome] = useState<TryOutcome>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  const samples = listTrySamples(form.draftNode, sources);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function publishOutcome(newOutcome: TryOutcome): void {
      if (!signal.aborted) {
        setOutcome(newOutcome);
        onProgress();
      }
    }

    try {
      if (!(await confirmCost(workflowId, [form.draftNode]))) {
        return;
      }
      publishOutcome({ status: 'running' });
      const node = await form.prepareNode();
      if (signal.aborted) {
        return;
      }
      const values = createTryValues(sources, samples, edits);
      const step = await runs.tryNode({ workflowId, node, values, signal });
      publishOutcome({ status: 'finished', node, edits, step });
      if (step.status === 'ok' && !signal.aborted) {
        onSuccess({ config: node.config, output: step.output });
      }
    } catch (error) {
      publishOutcome({ status: 'notStarted', message: getErrorMessage(error) });
    }
  }

  return {
    samples,
    edits,
    outcome,
    isRunning: outcome.status === 'running',
    isOutdated:
      outcome.status === 'finished' &&
      (outcome.edits !== edits ||
        !isSameConfig(outcome.node.config, form.config)),
    editSample: (sampleId, text) => setEdits({ ...edits, [sampleId]: text }),
    start,
    cancel() {
      controllerRef.current?.abort();
      setOutcome({ status: 'idle' });
    },
  };
}
