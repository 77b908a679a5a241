import { listStrings, type JsonValue } from '../../model/json';
import { listTokens, SECRETS_KEY, type Token } from '../../model/template';
import { getBodyTemplate, type HttpConfig } from './httpConfig';

export function getSecretName({ path }: Token): string {
  return path.join('.');
}

/** Lists the secrets that the templates nested in `value` name, once each. */
export function listSecretNames(value: JsonValue): string[] {
  const tokens = listStrings(value).flatMap(listTokens);
  return [
    ...new Set(
      tokens.filter(({ key }) => key === SECRETS_KEY).map(getSecretName),
    ),
  ];
}

/** Returns the fields that are sent and can hold tokens, by name. */
export function getSentTemplates(
  config: HttpConfig,
): Pick<HttpConfig, 'url' | 'headers' | 'body'> {
  return {
    url: config.url,
    headers: config.headers,
    body: getBodyTemplate(config) ?? '',
  };
}
