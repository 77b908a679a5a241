import type { AiClient } from '../api/ai/aiClient';
import type { HttpClient } from '../api/http/httpClient';
import type { JsonObject, JsonValue } from '../model/json';
import type { ModelUsage, RunOrigin } from '../model/run';
import type { Token } from '../model/template';
import type { Port } from '../model/workflow';
import type { Platform } from '../platform/platform';
import type { ReplyRepository } from '../storage/replyRepository';
import type { SecretRepository } from '../storage/secretRepository';
import type { TableRepository } from '../storage/tables/tableRepository';

export interface NodeServices {
  platform: Platform;
  aiClient: AiClient;
  httpClient: HttpClient;
  secrets: SecretRepository;
  tables: TableRepository;
  replies: ReplyRepository;
}

export interface RunIdentity {
  id: string;
  workflowId: string;
  origin: RunOrigin;
  startedAt: string;
  triggerPayload: JsonObject;
}

/** What one step can read and record. */
export interface ExecutionContext {
  readonly services: NodeServices;
  readonly run: RunIdentity;
  readonly nodeId: string;
  /** Aborts on cancel or timeout. The engine then ignores the step's result. */
  readonly signal: AbortSignal;
  /** Resolves `template`; a token that fills it keeps its type. */
  resolveValue(template: string): JsonValue;
  /** Resolves `template` to text, passing each token's text through `encode`. */
  resolveText(template: string, encode?: (text: string) => string): string;
  /** Returns `undefined`, and logs a warning, when the value is missing. */
  resolveToken(token: Token): JsonValue | undefined;
  setVariable(name: string, value: JsonValue): void;
  /** Sets the step log's input. Call it before anything that can fail. */
  recordInput(input: JsonObject): void;
  recordUsage(usage: ModelUsage): void;
  /** Adds a user-facing warning or note to the step log. */
  addWarning(message: string): void;
}

export interface NodeResult {
  output: JsonObject;
  /** Replaces `output` in the step log, where `output` holds credentials. */
  loggedOutput?: JsonObject;
  /** The port to take; `out` by default. */
  port?: Port;
  /** Suspends the branch for this long before the port is taken. */
  suspendMs?: number;
  /** Limits the nodes behind `out`; on expiry the `timeout` port is taken. */
  deadlineMs?: number;
}
