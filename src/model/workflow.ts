import { z } from 'zod';
import { createId } from './id';
import { isJsonObject, type JsonObject } from './json';
import { MAX_NAME_LENGTH, MAX_NODE_COUNT } from './limits';

export type Port =
  'out' | 'true' | 'false' | 'error' | 'timeout' | 'default' | `case:${number}`;

const idSchema = z.string().min(1).max(200);
const timestampSchema = z.iso.datetime({ offset: true });

export const jsonObjectSchema = z.custom<JsonObject>(isJsonObject);

const nodeSchema = z.object({
  id: idSchema,
  type: z.string(),
  label: z.string(),
  x: z.number(),
  y: z.number(),
  config: jsonObjectSchema,
});

const edgeSchema = z.object({
  id: idSchema,
  fromNodeId: idSchema,
  fromPort: z.custom<Port>(port => typeof port === 'string'),
  toNodeId: idSchema,
});

/** Checks the shape only; the registry checks node types, configs and ports. */
export const workflowShapeSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  enabled: z.boolean(),
  nodes: z.array(nodeSchema).max(MAX_NODE_COUNT),
  edges: z.array(edgeSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** `x` and `y` are the card's top left corner on the canvas. */
export type WorkflowNode = z.infer<typeof nodeSchema>;
export type Edge = z.infer<typeof edgeSchema>;
/** Immutable: an edit copies what it changes, because caches key on identity. */
export type Workflow = z.infer<typeof workflowShapeSchema>;

export function createBlankWorkflow(name: string, nowMs: number): Workflow {
  const timestamp = new Date(nowMs).toISOString();
  return {
    id: createId(),
    name,
    enabled: false,
    nodes: [],
    edges: [],
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
