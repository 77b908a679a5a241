import { isCredentialName } from '../credentials';
import { canSendSecret, parseSecretHost } from '../secret';
import { decodePercent, parseHttpUrl } from '../url';

it.each([
  'Authorization',
  'Proxy-Authorization',
  'Set-Cookie',
  'X-API-KEY',
  'apikey',
  'accessToken',
  'client_secret',
  'Ocp-Apim-Subscription-Key',
  'appid',
  'page_access_token',
  'X-Primary-Api-Key',
  'X-Sync-Password',
  'cache_secret',
])('treats %s as a credential', name => {
  expect(isCredentialName(name)).toBe(true);
});

it.each([
  'Content-Type',
  'keyword',
  'monkey',
  'max_tokens',
  'pageToken',
  'Idempotency-Key',
  'author',
  '',
])('treats "%s" as an ordinary name', name => {
  expect(isCredentialName(name)).toBe(false);
});

it.each([
  [' API.example.com ', 'api.example.com'],
  ['https://api.example.com/v1?a=1', 'api.example.com'],
  ['192.168.1.2:8123', '192.168.1.2:8123'],
  ['192.168.1.2:80', '192.168.1.2:80'],
  ['example.com:443', 'example.com:443'],
  ['ftp://example.com', null],
  ['*.example.com', null],
  ['not a host', null],
  ['', null],
])('reads the secret host "%s" as %s', (text, expectedHost) => {
  expect(parseSecretHost(text)).toBe(expectedHost);
});

it.each([
  ['example.com', 'https://example.com:8443/', true],
  ['example.com:8443', 'https://example.com/', false],
  ['192.168.1.2:80', 'http://192.168.1.2:80/', true],
  ['example.com:443', 'https://example.com:8443/', false],
  ['example.com', 'https://api.example.com/', false],
  ['example.com', 'https://example.com@other.example/', false],
])('decides whether a secret for %s goes to %s: %s', (host, url, isAllowed) => {
  expect(canSendSecret({ name: 'key', host }, parseHttpUrl(url)!)).toBe(
    isAllowed,
  );
});

it('decodes percent escapes, and keeps malformed ones and plus signs', () => {
  expect(decodePercent('%C3%A9+100%&%zz=é')).toBe('é+100%&%zz=é');
});
