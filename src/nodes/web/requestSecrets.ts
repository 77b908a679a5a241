import { AppError } from '../../model/appError';
import {
  isCredentialName,
  removeAuthorizationScheme,
} from '../../model/credentials';
import { canSendSecret, type SecretWithValue } from '../../model/secret';
import { getTextPrefix } from '../../model/text';
import { decodePercent } from '../../model/url';
import type { SecretRepository } from '../../storage/secretRepository';
import type { ResolvedRequest } from './buildRequest';
import { encodeHeaderValue, listHeaderTemplates } from './headers';
import type { HttpConfig } from './httpConfig';
import { getSentTemplates, listSecretNames } from './secretTokens';
import { listTypedCredentials } from './typedCredentials';

/** Bounds the cost of redaction. A credential that lacks this much of its start is unusable. */
const MAX_SUPPLIED_LENGTH = 2000;

/** Reads the secrets that the request names. A missing or unreadable one rejects. */
export function readNamedSecrets(
  config: HttpConfig,
  repository: SecretRepository,
): Promise<SecretWithValue[]> {
  return Promise.all(
    listSecretNames(getSentTemplates(config)).map(async name => {
      const secret = repository.findSecret(name);
      if (!secret) {
        throw new AppError('web.secretMissing', { name }, { kind: 'secrets' });
      }
      const value = await repository.readValue(secret);
      if (value === null) {
        throw new AppError(
          'web.secretUnreadable',
          { name },
          { kind: 'secrets' },
        );
      }
      return { ...secret, value };
    }),
  );
}

export function listSecretHeaderNames({ headers }: HttpConfig): string[] {
  return listHeaderTemplates(headers)
    .filter(([, template]) => listSecretNames(template).length > 0)
    .map(([name]) => name);
}

/** Lists the values that must reach neither the log nor a later step. */
export async function listSecretValues(
  config: HttpConfig,
  { url, headers }: ResolvedRequest,
  namedSecrets: readonly SecretWithValue[],
  repository: SecretRepository,
): Promise<string[]> {
  // The host can also echo a secret that an earlier request sent to it.
  const otherValues = await Promise.all(
    repository.state
      .getState()
      .filter(secret => url && canSendSecret(secret, url))
      .filter(secret => !namedSecrets.some(({ name }) => name === secret.name))
      .map(repository.readValue),
  );
  // An encoded word can split a secret, which then matches none of its forms.
  const encodedValues = listSecretHeaderNames(config).flatMap(name => {
    const value = headers[name] ?? '';
    const encodedValue = encodeHeaderValue(name, value);
    return encodedValue === value ? [] : [encodedValue];
  });
  return [
    ...[...namedSecrets, ...listTypedCredentials(config)].map(
      ({ value }) => value,
    ),
    ...otherValues.filter(value => value !== null),
    ...encodedValues,
    ...(url?.username || url?.password ? [headers.Authorization ?? ''] : []),
  ];
}

/** Lists the credentials that earlier steps supplied: those that are not among `secretValues`. */
export function listSuppliedCredentials(
  { url, headers }: ResolvedRequest,
  secretValues: readonly string[],
): string[] {
  const fields = [...Object.entries(headers), ...(url?.searchParams ?? [])];
  return [
    decodePercent(url?.password ?? ''),
    ...fields
      .filter(([name]) => isCredentialName(name))
      .map(([, value]) => value),
  ]
    .filter(value => !secretValues.includes(removeAuthorizationScheme(value)))
    .map(value => getTextPrefix(value, MAX_SUPPLIED_LENGTH));
}
