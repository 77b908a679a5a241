import { format } from 'date-fns/format';
import { t } from '../i18n';
import { AppError } from '../model/appError';
import { formatValue, type JsonObject, type JsonValue } from '../model/json';
import { MAX_VALUE_BYTES } from '../model/limits';
import { readPath } from '../model/path';
import type { ModelUsage, Step } from '../model/run';
import {
  NOW_KEY,
  replaceTokens,
  resolveTemplate,
  type Token,
} from '../model/template';
import { exceedsByteCount, normalizeText } from '../model/text';
import type {
  ExecutionContext,
  NodeServices,
  RunIdentity,
} from '../nodes/execution';

/** Node outputs and variables, by normalized label or name. */
export type TokenValues = Map<string, JsonValue>;

/** Returns what `{{now}}` holds, in local time. */
export function getNowValue(nowMs: number): JsonObject {
  return {
    iso: format(nowMs, "yyyy-MM-dd'T'HH:mm:ssxxx"),
    date: format(nowMs, 'yyyy-MM-dd'),
    time: format(nowMs, 'HH:mm'),
    weekday: format(nowMs, 'EEEE'),
  };
}

/** Resolves one step's tokens, and records into its log while it is running. */
export class StepContext implements ExecutionContext {
  private controller: AbortController | null = null;

  constructor(
    readonly services: NodeServices,
    readonly run: RunIdentity,
    private readonly values: TokenValues,
    private readonly step: Step,
  ) {}

  get nodeId(): string {
    return this.step.nodeId;
  }

  // Created on demand, because a controller costs more than a whole logic step.
  get signal(): AbortSignal {
    this.controller ??= new AbortController();
    return this.controller.signal;
  }

  abort(): void {
    this.controller ??= new AbortController();
    this.controller.abort();
  }

  resolveToken(token: Token): JsonValue | undefined {
    const root =
      token.key === NOW_KEY
        ? getNowValue(this.services.platform.clock.now())
        : this.values.get(token.key);
    const value = readPath(root, token.path);
    if (value === undefined) {
      this.addWarning(t('engine.missingValue', { token: token.source }));
    }
    return value;
  }

  resolveValue(template: string): JsonValue {
    return resolveTemplate(
      template,
      token => this.resolveToken(token),
      () => this.resolveText(template),
    );
  }

  resolveText(template: string, encode?: (text: string) => string): string {
    let resolvedLength = 0;
    const text = replaceTokens(template, token => {
      const valueText = formatValue(this.resolveToken(token));
      resolvedLength += valueText.length;
      if (resolvedLength > MAX_VALUE_BYTES) {
        throw new AppError('engine.valueTooLarge');
      }
      return encode ? encode(valueText) : valueText;
    });
    if (exceedsByteCount(text, MAX_VALUE_BYTES)) {
      throw new AppError('engine.valueTooLarge');
    }
    return text;
  }

  setVariable(name: string, value: JsonValue): void {
    this.values.set(normalizeText(name), value);
  }

  recordInput(input: JsonObject): void {
    this.step.input = input;
  }

  recordUsage(usage: ModelUsage): void {
    this.step.usage = usage;
  }

  addWarning(message: string): void {
    if (!this.step.warnings.includes(message)) {
      this.step.warnings = [...this.step.warnings, message];
    }
  }
}
