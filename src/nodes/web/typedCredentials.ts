import { AppError } from '../../model/appError';
import type { JsonObject } from '../../model/json';
import { formatToken, SECRETS_KEY } from '../../model/template';
import type { SecretRepository } from '../../storage/secretRepository';
import type { HttpConfig } from './httpConfig';
import { replaceCredentials, type TypedCredential } from './replaceCredentials';
import { getSecretName } from './secretTokens';
import { getFixedHost, getLeadingToken } from './urlTemplate';

const MAX_NAME_PART_LENGTH = 24;

export function listTypedCredentials(config: HttpConfig): TypedCredential[] {
  const credentials: TypedCredential[] = [];
  replaceCredentials(config, credential => {
    credentials.push(credential);
    return '';
  });
  return credentials;
}

/** Returns "example_api_key" for the header "X-Api-Key" and the host "api.example.com". */
function suggestSecretName(fieldName: string, host: string | null): string {
  const siteName =
    host?.match(/([a-z][a-z\d-]*)\.(?:com?\.)?[a-z]+(?::\d+)?$/)?.[1] ?? '';
  return [siteName, fieldName.trim().replace(/^x-/i, '')]
    .map(part => part.slice(0, MAX_NAME_PART_LENGTH))
    .filter(Boolean)
    .join('_')
    .toLowerCase()
    .replace(/\W+/g, '_');
}

/** Returns the host that a URL template addresses, or `null` if only a run can tell. */
export function getSecretHost(
  urlTemplate: string,
  secrets: SecretRepository,
): string | null {
  const token = getLeadingToken(urlTemplate);
  return token?.key === SECRETS_KEY
    ? (secrets.findSecret(getSecretName(token))?.host ?? null)
    : getFixedHost(urlTemplate);
}

export async function moveCredentialsToSecrets(
  config: HttpConfig,
  secrets: SecretRepository,
): Promise<HttpConfig> {
  const host = getSecretHost(config.url, secrets);
  const tokensByValue = new Map<string, string>();
  for (const { fieldName, value } of listTypedCredentials(config)) {
    if (host === null) {
      throw new AppError('web.secretHostUnknown', { fieldName });
    }
    const name = await secrets.ensureSecret({
      name: suggestSecretName(fieldName, host),
      host,
      value,
    });
    tokensByValue.set(value, formatToken(SECRETS_KEY, [name]));
  }
  return {
    ...config,
    ...replaceCredentials(
      config,
      ({ value }) => tokensByValue.get(value) ?? '',
    ),
  };
}

/** Leaves a secret's token for each typed credential, so that an import asks for the value. */
export function getCredentialOverrides(config: HttpConfig): JsonObject {
  if (listTypedCredentials(config).length === 0) {
    return {};
  }
  const host = getFixedHost(config.url);
  return replaceCredentials(config, ({ fieldName }) =>
    formatToken(SECRETS_KEY, [suggestSecretName(fieldName, host)]),
  );
}
