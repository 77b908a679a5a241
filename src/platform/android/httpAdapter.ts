import { isAxiosError, type AxiosAdapter, type AxiosProgressEvent } from 'axios';

/** Matches the exception chain that HttpClientFactory.kt puts into a failure's message. */
const ERROR_CODE_PATTERNS: [code: string, pattern: RegExp][] = [
  ['ENOTFOUND', /java\.net\.UnknownHostException/],
  ['ECONNREFUSED', /\bECONNREFUSED\b/],
  ['ERR_TLS', /javax\.net\.ssl\.SSL(Handshake|PeerUnverified|Protocol)Exception|Unable to parse TLS/],
  // Only the connect phase has a native timeout.
  ['EHOSTUNREACH', /java\.net\.(Connect|NoRouteToHost|SocketTimeout)Exception/],
];

function getResponseText(request: XMLHttpRequest | undefined): string {
  // The responseText getter throws for any other response type.
  const hasText = request?.responseType === '' || request?.responseType === 'text';
  return hasText ? request.responseText : '';
}

/** For a text response, React Native repeats its first byte count in every event. */
function correctProgress(progress: AxiosProgressEvent): AxiosProgressEvent {
  const characterCount = getResponseText(progress.event?.target).length;
  return { ...progress, loaded: Math.max(progress.loaded, characterCount) };
}

/** Adapts axios's XHR adapter, as it behaves on OkHttp, to `Platform.httpAdapter`. */
export function createHttpAdapter(xhrAdapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    const { onDownloadProgress } = config;
    try {
      return await xhrAdapter({
        ...config,
        // React Native then sends the request with an empty cookie jar.
        withCredentials: false,
        onDownloadProgress:
          onDownloadProgress && (progress => onDownloadProgress(correctProgress(progress))),
      });
    } catch (error) {
      if (isAxiosError(error) && error.code === 'ERR_NETWORK') {
        // After a failure, responseText holds the native exception's message.
        const nativeMessage = getResponseText(error.request);
        const match = ERROR_CODE_PATTERNS.find(([, pattern]) => pattern.test(nativeMessage));
        error.code = match?.[0] ?? error.code;
      }
      throw error;
    }
  };
}
