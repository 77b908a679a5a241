import { AppError } from '../../model/appError';
import {
  isCredentialName,
  removeAuthorizationScheme,
} from '../../model/credentials';
import type { JsonObject } from '../../model/json';
import {
  formatToken,
  listTokens,
  replaceTokens,
  SECRETS_KEY,
} from '../../model/template';
import { decodePercent } from '../../model/url';
import type { SecretRepository } from '../../storage/secretRepository';
import type { HttpConfig } from './httpConfig';
import { getSecretName } from './secretTokens';
import { getFixedHost, getLeadingToken } from './urlTemplate';

const MAX_NAME_PART_LENGTH = 24;
const TOKEN_MASK = '\0';
// Group 2 is the password, or the user name where there is none; group 1 precedes it.
const USER_INFO_PATTERN =
  /^(\s*[a-z]+:\/\/(?:[^/?#:]*:(?!@))?)([^/?#]*[^/?#:]):?@/i;
const QUERY_PARAMETER_PATTERN = /[?&]([^?&#=]+)=([^&#]*)/g;

/** A credential that was typed into a request, as opposed to inserted by a token. */
interface TypedCredential {
  /** The name of the header or query parameter. */
  fieldName: string;
  value: string;
}

type CredentialReplacer = (credential: TypedCredential) => string;

function replaceInUrl(
  url: string,
  replaceCredential: CredentialReplacer,
): string {
  // Masking keeps the offsets, and hides the delimiters inside tokens.
  const maskedUrl = replaceTokens(url, ({ source }) =>
    TOKEN_MASK.repeat(source.length),
  ).trimEnd();
  const [, userPrefix = '', password = ''] =
    USER_INFO_PATTERN.exec(maskedUrl) ?? [];
  const ranges = [
    { fieldName: 'password', start: userPrefix.length, text: password },
  ];
  for (const match of maskedUrl.matchAll(QUERY_PARAMETER_PATTERN)) {
    const [parameter, name = '', text = ''] = match;
    if (isCredentialName(decodePercent(name))) {
      ranges.push({
        fieldName: name,
        start: match.index + parameter.length - text.length,
        text,
      });
    }
  }
  return ranges
    .filter(({ text }) => text !== '' && !text.includes(TOKEN_MASK))
    .reduceRight(
      (result, { fieldName, start, text }) =>
        result.slice(0, start) +
        replaceCredential({ fieldName, value: decodePercent(text) }) +
        result.slice(start + text.length),
      url,
    );
}

function replaceInHeader(
  name: string,
  template: string,
  replaceCredential: CredentialReplacer,
): string {
  const text = template.trim();
  if (!isCredentialName(name) || text === '' || listTokens(text).length > 0) {
    return template;
  }
  const value = removeAuthorizationScheme(text);
  return (
    text.slice(0, -value.length) + replaceCredential({ fieldName: name, value })
  );
}

function replaceCredentials(
  { url, headers }: HttpConfig,
  replaceCredential: CredentialReplacer,
): Pick<HttpConfig, 'url' | 'headers'> {
  return {
    url: replaceInUrl(url, replaceCredential),
    headers: Object.fromEntries(
      Object.entries(headers).map(([name, template]) => [
        name,
        replaceInHeader(name, template, replaceCredential),
      ]),
    ),
  };
}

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
