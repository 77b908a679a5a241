import axios, { AxiosError, AxiosHeaders, type AxiosAdapter } from 'axios';
import {
  OUTCOME_HEADER,
  RELAY_ROUTES,
  type HttpOutcome,
  type RelayedRequest,
} from './protocol';

/** Sends each request through the dev server, because a phone has no CORS. */
export const relayedHttpAdapter: AxiosAdapter = async config => {
  const request: RelayedRequest = {
    method: config.method,
    url: axios.getUri(config),
    headers: AxiosHeaders.from(config.headers).toJSON(true) as Record<
      string,
      string
    >,
    body: config.data,
  };
  const relayResponse = await axios.post(RELAY_ROUTES.httpRequest, request, {
    signal: config.signal,
    onDownloadProgress: config.onDownloadProgress,
    responseType:
      config.responseType === 'arraybuffer' ? 'arraybuffer' : 'text',
  });
  const outcome: HttpOutcome = JSON.parse(
    decodeURIComponent(relayResponse.headers[OUTCOME_HEADER]),
  );
  if ('errorMessage' in outcome) {
    throw new AxiosError(outcome.errorMessage, outcome.errorCode, config);
  }
  const response = {
    ...outcome,
    headers: new AxiosHeaders(outcome.headers),
    data: relayResponse.data,
    config,
  };
  if (config.validateStatus?.(outcome.status) === false) {
    throw new AxiosError(
      `Request failed with status code ${outcome.status}`,
      outcome.status < 500
        ? AxiosError.ERR_BAD_REQUEST
        : AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response,
    );
  }
  return response;
};
