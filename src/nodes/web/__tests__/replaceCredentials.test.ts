import type { JsonObject } from '../../../model/json';
import { httpConfigSchema } from '../httpConfig';
import { replaceCredentials } from '../replaceCredentials';

function markCredentials(config: JsonObject) {
  return replaceCredentials(
    httpConfigSchema.parse(config),
    ({ fieldName, value }) => `<${fieldName}:${value}>`,
  );
}

it.each([
  [
    'json',
    '{"user": {"password": "a\\"b"}}',
    '{"user": {"password": "<password:a"b>"}}',
  ],
  [
    'json',
    '{"api_key":"12345678","n":{{T["a"]}}}',
    '{"api_key":"<api_key:12345678>","n":{{T["a"]}}}',
  ],
  [
    'json',
    '{"client_secret": "\\q", ',
    '{"client_secret": "<client_secret:\\q>", ',
  ],
  ['form', 'a=1\ntoken=abc%26defgh&b=2', 'a=1\ntoken=<token:abc&defgh>&b=2'],
])(
  'replaces the credential in the %s body %s',
  (bodyType, body, expectedBody) => {
    expect(markCredentials({ bodyType, body }).body).toBe(expectedBody);
  },
);

it.each([
  '{"key": "background-color", "issueKey": "PROJECT-1234"}',
  '{"token": "ETH", "pageToken": "12345678"}',
  '{"password": "{{secrets.login}}", "secret": ""}',
  '{"note": "\\"password\\": \\"quoted\\""}',
])('leaves the body %s', body => {
  expect(markCredentials({ body }).body).toBe(body);
});

it('replaces a typed cookie beside one with a token', () => {
  const headers = { Cookie: 'sid=hunter2; lang={{T.lang}}' };
  expect(markCredentials({ headers }).headers).toEqual({
    Cookie: 'sid=<sid:hunter2>; lang={{T.lang}}',
  });
});
