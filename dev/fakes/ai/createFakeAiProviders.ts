import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { fakeGemini } from './fakeGemini';
import { fakeOpenAi } from './fakeOpenAi';
import type { FakeProvider, FakeRequest, FakeResponse } from './fakeProvider';

/** The first mode is the default. `real` passes every request on. */
export const FAKE_AI_MODES = [
  'ok',
  '401',
  '429',
  '500',
  'noCredit',
  'blocked',
  'networkFailure',
  'noResponse',
  'real',
] as const;
export type FakeAiMode = (typeof FAKE_AI_MODES)[number];

const PROVIDERS_BY_ORIGIN: [origin: string, provider: FakeProvider][] = [
  ['https://api.openai.com', fakeOpenAi],
  ['https://generativelanguage.googleapis.com', fakeGemini],
];
const MAX_EXCHANGE_COUNT = 100;

export interface FakeExchange {
  request: FakeRequest;
  /** Absent in the modes `networkFailure` and `noResponse`. */
  response?: FakeResponse;
}

export interface FakeAiProviders {
  /** The latest 100 requests that the fake received, oldest first. */
  exchanges: FakeExchange[];
  setMode(mode: FakeAiMode): void;
  /** Answers the next requests with `responses`, in order, whatever the mode. */
  enqueueResponses(...responses: FakeResponse[]): void;
  /** Answers requests to the providers' hosts, and passes the rest to `next`. */
  wrapAdapter(next: AxiosAdapter): AxiosAdapter;
}

function readRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const headers = Object.entries(config.headers.toJSON(true)).map(
    ([name, value]) => [name.toLowerCase(), value],
  );
  return {
    method: (config.method ?? 'get').toUpperCase(),
    url: new URL(axios.getUri(config)),
    headers: Object.fromEntries(headers),
    body: config.data ? JSON.parse(config.data) : undefined,
  };
}

function createResponse(
  provider: FakeProvider,
  request: FakeRequest,
  mode: Exclude<FakeAiMode, 'real'>,
): FakeResponse | undefined {
  const key = provider.getKey(request);
  if (mode === 'networkFailure' || mode === 'noResponse') {
    return undefined;
  }
  if (key === '') {
    return provider.createFailure('401', key);
  }
  if (mode !== 'ok' && mode !== 'blocked') {
    return provider.createFailure(mode, key);
  }
  return request.method === 'GET'
    ? provider.listModels(request.url.searchParams)
    : provider.completePrompt(request, mode === 'blocked');
}

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
  });
}

export function createFakeAiProviders(): FakeAiProviders {
  const exchanges: FakeExchange[] = [];
  const queuedResponses: FakeResponse[] = [];
  let mode: FakeAiMode = FAKE_AI_MODES[0];

  return {
    exchanges,
    setMode(newMode) {
      mode = newMode;
    },
    enqueueResponses: (...responses) => queuedResponses.push(...responses),
    wrapAdapter: next => async config => {
      const [, provider] =
        PROVIDERS_BY_ORIGIN.find(([origin]) =>
          config.url?.startsWith(`${origin}/`),
        ) ?? [];
      if (!provider || mode === 'real') {
        return next(config);
      }
      const request = readRequest(config);
      const response =
        queuedResponses.shift() ?? createResponse(provider, request, mode);
      exchanges.push({ request, response });
      exchanges.splice(0, exchanges.length - MAX_EXCHANGE_COUNT);
      if (!response) {
        if (mode === 'noResponse') {
          return rejectOnAbort(config);
        }
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      const { status, body, headers } = response;
      return {
        status,
        statusText: '',
        headers: { 'content-type': 'application/json', ...headers },
        data: typeof body === 'string' ? body : JSON.stringify(body),
        config,
      };
    },
  };
}
