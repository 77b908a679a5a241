import axios, { AxiosHeaders, type AxiosError } from 'axios';
import type { ServerResponse } from 'node:http';
import { pipeline, type Readable } from 'node:stream';
import { nodeHttpAdapter } from '../../node/nodeHttpAdapter';
import {
  OUTCOME_HEADER,
  type HttpOutcome,
  type RelayedRequest,
} from './protocol';

function writeOutcome(
  response: ServerResponse,
  outcome: HttpOutcome,
  contentType = 'text/plain',
): void {
  response.writeHead(200, {
    'content-type': contentType,
    [OUTCOME_HEADER]: encodeURIComponent(JSON.stringify(outcome)),
  });
}

/** Streams the target's body into `response`, and aborts when the page does. */
export async function relayHttpRequest(
  { method, url, headers, body }: RelayedRequest,
  response: ServerResponse,
): Promise<void> {
  const abortController = new AbortController();
  response.once('close', () => abortController.abort());
  try {
    const upstream = await axios.request<Readable>({
      adapter: nodeHttpAdapter,
      method,
      url,
      // `false` stops axios from adding a content type where the page sent none.
      headers: new AxiosHeaders(headers).set('Content-Type', false, false),
      data: body,
      transformRequest: [],
      responseType: 'stream',
      validateStatus: null,
      signal: abortController.signal,
    });
    const upstreamHeaders = AxiosHeaders.from(
      upstream.headers as AxiosHeaders,
    ).toJSON(true) as Record<string, string>;
    writeOutcome(
      response,
      {
        status: upstream.status,
        statusText: upstream.statusText,
        headers: upstreamHeaders,
      },
      upstreamHeaders['content-type'],
    );
    // A failure destroys `response`, which the page sees as a network error.
    pipeline(upstream.data, response, () => {});
  } catch (error) {
    const { code, message } = error as AxiosError;
    writeOutcome(response, { errorCode: code, errorMessage: message });
    response.end();
  }
}
