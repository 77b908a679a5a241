import type { HttpResponse } from '../../api/http/message';
import { t } from '../../i18n';
import { AppError, toAppError } from '../../model/appError';
import { redactCredentialHeaders } from '../../model/credentials';
import { formatValue } from '../../model/json';
import type { ExecutionContext, NodeResult } from '../execution';
import { formatLine } from '../summaryText';
import { buildRequest, resolveRequest } from './buildRequest';
import type { HttpConfig } from './httpConfig';
import { createTextRedactor, redactJson, type TextRedactor } from './redaction';
import {
  listSecretHeaderNames,
  listSecretValues,
  listSuppliedCredentials,
  readNamedSecrets,
} from './requestSecrets';
import { formatStatus, parseResponseBody } from './response';

const MIN_ERROR_STATUS = 400;

/** A redirect's host comes from the server, which can put a secret into it. */
function redactError(error: unknown, redactText: TextRedactor): AppError {
  const { code, parameters, recoveryAction } = toAppError(error);
  const { host } = parameters;
  return new AppError(
    code,
    host === undefined
      ? parameters
      : { ...parameters, host: redactText(String(host)) },
    recoveryAction,
  );
}

export async function executeRequest(
  config: HttpConfig,
  context: ExecutionContext,
): Promise<NodeResult> {
  const { httpClient, secrets } = context.services;
  const onWarning = (message: string): void => context.addWarning(message);
  const namedSecrets = await readNamedSecrets(config, secrets);
  const resolved = resolveRequest(config, context, namedSecrets);
  const secretValues = await listSecretValues(
    config,
    resolved,
    namedSecrets,
    secrets,
  );
  const redactSecrets = createTextRedactor(secretValues, 'request');
  const redactSupplied = createTextRedactor(
    listSuppliedCredentials(resolved, secretValues),
    'request',
  );
  const redactLog: TextRedactor = text => redactSupplied(redactSecrets(text));
  context.recordInput({
    method: config.method,
    url: redactLog(resolved.urlText),
    headers: redactJson(redactCredentialHeaders(resolved.headers), redactLog),
    ...(resolved.body !== undefined && { body: redactLog(resolved.body) }),
  });

  let response: HttpResponse;
  try {
    response = await httpClient.sendRequest(
      buildRequest(config, resolved, namedSecrets),
      {
        timeoutMs: config.timeoutMs,
        retryCount: config.retryCount,
        allowInsecureHttp: config.allowInsecureHttp,
        secretHeaderNames: listSecretHeaderNames(config),
        containsSecret: text => redactSecrets(text) !== text,
        signal: context.signal,
        onWarning,
      },
    );
  } catch (error) {
    throw redactError(error, redactLog);
  }

  const { status, headers } = response;
  const redactResponse = createTextRedactor(secretValues, 'response');
  const parsedBody = parseResponseBody(response, onWarning);
  const body = redactJson(parsedBody, redactResponse);
  if (body !== parsedBody) {
    onWarning(t('web.warnings.redactedResponse'));
  }
  const logged = {
    headers: redactJson(redactCredentialHeaders(headers), redactLog),
    body: redactJson(body, redactSupplied),
  };
  if (status >= MIN_ERROR_STATUS) {
    const parameters = {
      status: formatStatus(status),
      detail: formatLine(formatValue(logged.body)),
    };
    if (config.shouldFailOnErrorStatus) {
      // The start of an HTML page explains nothing.
      const hasDetail = /^[^<]/.test(parameters.detail);
      throw new AppError(
        hasDetail ? 'web.errorStatusWithDetail' : 'web.errorStatus',
        parameters,
      );
    }
    onWarning(t('web.errors.errorStatus', parameters));
  }
  return {
    output: { status, headers: redactJson(headers, redactResponse), body },
    loggedOutput: { status, ...logged },
  };
}
