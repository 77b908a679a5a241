import { z } from 'zod';
import type { AppError } from '../model/appError';
import type { JsonObject, JsonValue } from '../model/json';
import type { Step } from '../model/run';
import type { Port } from '../model/workflow';
import type { ExecutionPlan, PlannedNode } from './executionPlan';
import type { TokenValues } from './stepContext';
import {
  createStep,
  formatStepMessage,
  getPendingStep,
  markStepFailed,
} from './steps';

const suspensionSchema = z.object({
  nodeIndex: z.int(),
  startedAtMs: z.number(),
  resumeAtMs: z.number(),
});
const deadlineSchema = z.object({
  nodeIndex: z.int(),
  expiresAtMs: z.number(),
  wrappedIndexes: z.array(z.int()),
});

const traversalSchema = z.object({
  /** Nodes whose incoming edges are all resolved, in execution order. */
  readyIndexes: z.array(z.int()),
  unresolvedEdgeCounts: z.array(z.int()),
  hasTakenEdge: z.array(z.boolean()),
  suspensions: z.array(suspensionSchema),
  deadlines: z.array(deadlineSchema),
  executedStepCount: z.int(),
  /** Excludes the time spent waiting. */
  executionMs: z.number(),
  /** The user-facing message of the first unhandled failure. */
  failure: z.string().nullable(),
});

export const checkpointSchema = z.object({
  traversal: traversalSchema,
  values: z.array(z.tuple([z.string(), z.custom<JsonValue>()])),
});

export type Suspension = z.infer<typeof suspensionSchema>;
export type Deadline = z.infer<typeof deadlineSchema>;
type Traversal = z.infer<typeof traversalSchema>;
/** With the step log, everything needed to resume a run. */
export type Checkpoint = z.infer<typeof checkpointSchema>;

function createTraversal(plan: ExecutionPlan): Traversal {
  return {
    readyIndexes: [0],
    unresolvedEdgeCounts: plan.map(
      ({ incomingEdgeCount }) => incomingEdgeCount,
    ),
    hasTakenEdge: plan.map((_, index) => index === 0),
    suspensions: [],
    deadlines: [],
    executedStepCount: 0,
    executionMs: 0,
    failure: null,
  };
}

/** The traversal state of a run. Nodes are addressed by their plan index. */
export class RunProgress {
  readonly traversal: Traversal;
  readonly values: TokenValues;
  private readonly stepsByIndex: (Step | undefined)[];
  /** In the order of their start. */
  private readonly startedSteps: Step[];

  /** @param steps The step log that was stored with `checkpoint`. */
  constructor(
    readonly plan: ExecutionPlan,
    checkpoint: Checkpoint | null = null,
    steps: Step[] = [],
  ) {
    this.traversal = checkpoint?.traversal ?? createTraversal(plan);
    this.values = new Map(checkpoint?.values);
    this.startedSteps = steps.filter(({ status }) => status !== 'pending');
    const stepsByNodeId = new Map(
      this.startedSteps.map(step => [step.nodeId, step]),
    );
    this.stepsByIndex = plan.map(({ node }) => stepsByNodeId.get(node.id));
  }

  getNode(index: number): PlannedNode {
    return this.plan[index] as PlannedNode;
  }

  findStep(index: number): Step | undefined {
    return this.stepsByIndex[index];
  }

  getStartedStep(index: number): Step {
    const step = this.stepsByIndex[index];
    if (!step) {
      throw new Error(`No step has started at index ${index}`);
    }
    return step;
  }

  isFinished(index: number): boolean {
    const status = this.stepsByIndex[index]?.status;
    return status !== undefined && status !== 'running';
  }

  startStep(index: number): Step {
    this.traversal.executedStepCount++;
    return this.addStep(index, 'running');
  }

  skipStep(index: number): void {
    this.addStep(index, 'skipped');
    this.takePort(index, null);
  }

  setOutput(index: number, output: JsonObject): void {
    this.values.set(this.getNode(index).outputKey, output);
  }

  /** Fails a started step, and takes its `error` port. */
  failStep(index: number, error: AppError): void {
    const step = this.getStartedStep(index);
    markStepFailed(step, error);
    this.setOutput(index, step.output);
    this.recordFailure(
      index,
      'error',
      formatStepMessage(step, step.error ?? ''),
    );
    this.takePort(index, 'error');
  }

  /** Fails the run with `message`, unless an edge at `handlerPort` handles it. */
  recordFailure(index: number, handlerPort: Port, message: string): void {
    if (
      !this.getNode(index).outgoingEdges.some(
        ({ port }) => port === handlerPort,
      )
    ) {
      this.traversal.failure ??= message;
    }
  }

  /**
   * Resolves the node's outgoing edges: those at `takenPort` as taken, the
   * others as not taken. Edges at `deferredPort` stay unresolved.
   */
  takePort(index: number, takenPort: Port | null, deferredPort?: Port): void {
    this.getStartedStep(index).takenPort = takenPort;
    for (const { port, targetIndex } of this.getNode(index).outgoingEdges) {
      if (port !== deferredPort) {
        this.resolveEdge(targetIndex, port === takenPort);
      }
    }
  }

  /** Replaces a finished step with a copy, since subscribers may hold the original. */
  replaceTakenPort(index: number, takenPort: Port): Step {
    const step = this.getStartedStep(index);
    const updatedStep = { ...step, takenPort };
    this.stepsByIndex[index] = updatedStep;
    this.startedSteps[this.startedSteps.indexOf(step)] = updatedStep;
    return updatedStep;
  }

  resolveDeferredPort(
    index: number,
    deferredPort: Port,
    isTaken: boolean,
  ): void {
    for (const { port, targetIndex } of this.getNode(index).outgoingEdges) {
      if (port === deferredPort) {
        this.resolveEdge(targetIndex, isTaken);
      }
    }
  }

  /** Lists the started steps, then one step with `remainingStatus` per other node. */
  listSteps(remainingStatus: 'pending' | 'skipped'): Step[] {
    const remainingNodes = this.plan.filter(
      (_, index) => !this.stepsByIndex[index],
    );
    return [
      // A running step still changes, so subscribers get a copy.
      ...this.startedSteps.map(step =>
        step.status === 'running' ? { ...step } : step,
      ),
      ...remainingNodes.map(node =>
        remainingStatus === 'pending'
          ? getPendingStep(node)
          : createStep(node, remainingStatus),
      ),
    ];
  }

  listRunningSteps(): Step[] {
    return this.startedSteps.filter(({ status }) => status === 'running');
  }

  getCheckpoint(): Checkpoint {
    return { traversal: this.traversal, values: [...this.values] };
  }

  private addStep(index: number, status: 'running' | 'skipped'): Step {
    const step = createStep(this.getNode(index), status);
    this.stepsByIndex[index] = step;
    this.startedSteps.push(step);
    return step;
  }

  private resolveEdge(targetIndex: number, isTaken: boolean): void {
    const { hasTakenEdge, unresolvedEdgeCounts, readyIndexes } = this.traversal;
    hasTakenEdge[targetIndex] ||= isTaken;
    const unresolvedCount = (unresolvedEdgeCounts[targetIndex] as number) - 1;
    unresolvedEdgeCounts[targetIndex] = unresolvedCount;
    if (unresolvedCount === 0) {
      readyIndexes.push(targetIndex);
    }
  }
}
