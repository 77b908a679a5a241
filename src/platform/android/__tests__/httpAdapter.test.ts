import { AxiosError, CanceledError } from 'axios';
import { createHttpAdapter } from '../httpAdapter';

function sendFailingRequest(error) {
  return createHttpAdapter(() => Promise.reject(error))({ headers: {} });
}

function createNetworkError(request) {
  return new AxiosError('Network Error', 'ERR_NETWORK', undefined, request);
}

const CONNECT_FAILURE =
  'java.net.ConnectException: Failed to connect to /192.0.2.1:80; java.net.ConnectException: failed to connect to /192.0.2.1 (port 80): connect failed:';

describe('createHttpAdapter', () => {
  it.each([
    ['ENOTFOUND', 'java.net.UnknownHostException: Unable to resolve host "example.invalid": No address associated with hostname'],
    ['ECONNREFUSED', `${CONNECT_FAILURE} ECONNREFUSED (Connection refused)`],
    ['EHOSTUNREACH', `${CONNECT_FAILURE} ENETUNREACH (Network is unreachable)`],
    ['EHOSTUNREACH', 'java.net.NoRouteToHostException: Host unreachable'],
    ['EHOSTUNREACH', 'java.net.SocketTimeoutException: failed to connect to /192.0.2.1 (port 80) after 10000ms'],
    ['ERR_TLS', 'javax.net.ssl.SSLHandshakeException: Trust anchor for certification path not found.'],
    ['ERR_TLS', 'javax.net.ssl.SSLPeerUnverifiedException: Hostname example.test not verified'],
    ['ERR_TLS', 'javax.net.ssl.SSLException: Unable to parse TLS packet header'],
    ['ERR_NETWORK', 'javax.net.ssl.SSLException: Read error: Connection reset by peer'],
    ['ERR_NETWORK', 'java.io.IOException: unexpected end of stream'],
  ])('reports %s for "%s"', async (code, responseText) => {
    const error = createNetworkError({ responseType: 'text', responseText });

    await expect(sendFailingRequest(error)).rejects.toMatchObject({ code });
  });

  it('keeps ERR_NETWORK when the response type hides the native message', async () => {
    const error = createNetworkError({
      responseType: 'arraybuffer',
      get responseText() {
        throw new Error('responseText is unavailable');
      },
    });

    await expect(sendFailingRequest(error)).rejects.toBe(error);
    expect(error.code).toBe('ERR_NETWORK');
  });

  it('does not read a partial body as the cause of a cancellation', async () => {
    const request = { responseType: 'text', responseText: 'ECONNREFUSED' };

    await expect(sendFailingRequest(new CanceledError(undefined, undefined, request))).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });

  it('disables cookies whatever the caller configured', async () => {
    const xhrAdapter = jest.fn();

    await createHttpAdapter(xhrAdapter)({ headers: {}, withCredentials: true });

    expect(xhrAdapter.mock.calls[0][0].withCredentials).toBe(false);
  });

  it('reports the received text as progress when the native count is stale', async () => {
    const onDownloadProgress = jest.fn();
    const target = { responseType: 'text', responseText: 'x'.repeat(8192) };
    const adapter = createHttpAdapter(async config =>
      config.onDownloadProgress({ loaded: 0, event: { target } }),
    );

    await adapter({ headers: {}, onDownloadProgress });

    expect(onDownloadProgress.mock.calls[0][0].loaded).toBe(8192);
  });
});
