import type { ParseKeys } from 'i18next';

type ExtractErrorCode<Key> = Key extends `${infer Domain}.errors.${infer Name}`
  ? `${Domain}.${Name}`
  : never;

/** `<domain>.<name>`, for each translation key `<domain>.errors.<name>`. */
export type ErrorCode = ExtractErrorCode<ParseKeys>;
type ErrorParameters = Record<string, string | number>;

/** The screen that resolves a failure, where the editor does not. */
export type RecoveryAction =
  | { kind: 'providerSettings'; provider: 'openai' | 'gemini' }
  | {
      kind: 'permission';
      permission: 'notificationAccess' | 'postNotifications' | 'nearbyDevices';
    }
  | { kind: 'settings' | 'secrets' };

/** A failure whose user-facing text comes from i18n by `code`. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;
  readonly recoveryAction: RecoveryAction | undefined;

  constructor(
    code: ErrorCode,
    parameters: ErrorParameters = {},
    recoveryAction?: RecoveryAction,
  ) {
    super(`${code} ${JSON.stringify(parameters)}`);
    this.code = code;
    this.parameters = parameters;
    this.recoveryAction = recoveryAction;
  }
}

/** Returns `error` itself, or wraps an unanticipated one. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const detail = error instanceof Error ? error.message : String(error);
  return new AppError('engine.unexpected', { detail });
}
