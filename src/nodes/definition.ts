import type { z } from 'zod';
import type { JsonObject, JsonValue } from '../model/json';
import type { Path } from '../model/path';
import type { Step } from '../model/run';
import type { Secret } from '../model/secret';
import type { Port } from '../model/workflow';
import type { Permission } from '../platform/device';
import type { ExecutionContext, NodeResult, NodeServices } from './execution';
import type { FieldDescriptor } from './fields';
import type { NodeIconName } from './iconNames';

export const NODE_CATEGORIES = [
  'trigger',
  'ai',
  'web',
  'logic',
  'data',
  'device',
] as const;
export type NodeCategory = (typeof NODE_CATEGORIES)[number];

/** One palette entry. Most node types have one; `ai.prompt` has one per mode. */
export interface NodeVariant {
  id: string;
  iconName: NodeIconName;
  title: string;
  /** Up to about 24 characters, for the palette tile. */
  description: string;
  /** Further words under which the palette's search finds the entry. */
  keywords: string;
  /** A short label for a new node; the title by default. */
  label?: string;
  /** Overrides the schema's defaults in a new node. */
  config?: JsonObject;
}

export interface OutputPort {
  id: Port;
  /** Shown when the node has several ports. */
  label: string;
}

export interface OutputField {
  path: Path;
  valueType: 'text' | 'number' | 'boolean' | 'list' | 'object';
  /** Stands in for the value until the workflow has run. */
  example: JsonValue;
  /** The only values that the field can have, such as classification labels. */
  options?: string[];
}

export interface ConfigProblem {
  fieldName: string;
  message: string;
}

export interface ValidationContext {
  secrets: readonly Secret[];
}

export interface SummaryContext {
  getAppLabel(packageName: string): string;
  nowMs: number;
}

/** Something outside the app that a node uses; shown before an import. */
export interface ExternalResource {
  kind: 'app' | 'host' | 'provider';
  /** A package name, a host name or a provider's display name. */
  name: string;
}

export interface TriggerDefinition<Config> {
  /** How the user edits a sample payload. With `none`, Run now asks for nothing. */
  payloadEditor: 'none' | 'form' | 'json';
  createSamplePayload(config: Config, context: SummaryContext): JsonObject;
  /** The `text` and `toggle` inputs of the `form` editor, named by payload property. */
  getPayloadFields?(): FieldDescriptor[];
  /** The workflow card's subtitle, such as "When Northbank notifies". */
  getDescription(config: Config, context: SummaryContext): string;
  /** True when the trigger fires only while the webhook listener is on. */
  requiresListener?: boolean;
  /** A path that two enabled workflows cannot share. */
  getExclusivePath?(config: Config): string;
}

/** Everything about one node type. Nothing else switches on the type. */
export interface NodeDefinition<Config extends JsonObject = JsonObject> {
  type: string;
  category: NodeCategory;
  /**
   * Checks the shape and fills in a default for every property. It accepts an
   * incomplete draft: completeness belongs to the fields and `validateConfig`.
   */
  configSchema: z.ZodType<Config>;
  /** True when repeating the step could do harm, so it is checkpointed. */
  hasEffect?: boolean;
  /** True when the step suspends its branch, which a test run can skip. */
  canSuspend?: boolean;
  /** Offers "Try it" in the form. */
  canTry?: boolean;
  /** Allows `{{secrets.name}}` tokens, which the node resolves itself. */
  acceptsSecrets?: boolean;
  /** The trigger type without which the node cannot work. */
  requiredTriggerType?: string;
  trigger?: TriggerDefinition<Config>;

  getVariants(): [NodeVariant, ...NodeVariant[]];
  /** Needed only with several variants. */
  getVariantId?(config: Config): string;
  /** Lists the fields that apply to `config`, in form order. */
  getFields(config: Config): FieldDescriptor[];
  /** Checks what the field descriptors cannot express. */
  validateConfig?(config: Config, context: ValidationContext): ConfigProblem[];
  /** Lists the ports other than `error`; only `out` by default. */
  getPorts?(config: Config): OutputPort[];
  /** Returns where the edges of `port` move after an edit; `null` removes them. */
  mapPort?(port: Port, oldConfig: Config, newConfig: Config): Port | null;
  /** Lists the outputs for the token picker, likeliest first. */
  getOutputFields(config: Config): OutputField[];
  /** Returns the name of the run variable that the node sets. */
  getVariableName?(config: Config): string;
  getRequiredPermissions?(config: Config): Permission[];
  listExternalResources?(config: Config): ExternalResource[];
  /** The card's second line. */
  getSummary(config: Config, context: SummaryContext): string;
  /** One line on an `ok` step, such as "False: 42.5 ≤ 100". The log may be truncated. */
  getStepSummary(step: Step): string;
  /** Runs before the form is saved or tried, to move credentials into secrets. */
  prepareConfig?(config: Config, services: NodeServices): Promise<Config>;
  /** Returns the properties to overwrite so that an export holds no credential. */
  getExportOverrides?(config: Config): JsonObject;
  /** Throws an `AppError` to fail the step. */
  executeNode(
    config: Config,
    context: ExecutionContext,
  ): NodeResult | Promise<NodeResult>;
}

/** Infers `Config` from the schema, and erases it for the registry. */
export function defineNode<Config extends JsonObject>(
  definition: NodeDefinition<Config>,
): NodeDefinition {
  return definition;
}
