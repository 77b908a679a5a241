import axios, { isAxiosError, type AxiosAdapter } from 'axios';

const TLS_CODE_PATTERN = /CERT|TLS|SSL|EPROTO|UNABLE_TO_VERIFY/;

/** Maps a Node error code to the one that `Platform.httpAdapter` specifies. */
function getPlatformErrorCode(nodeCode: string): string {
  if (nodeCode === 'EAI_AGAIN') {
    return 'ENOTFOUND';
  }
  if (nodeCode === 'ENETUNREACH') {
    return 'EHOSTUNREACH';
  }
  return TLS_CODE_PATTERN.test(nodeCode) ? 'ERR_TLS' : nodeCode;
}

/** Decodes by the declared charset, as the phone does; axios would always read UTF-8. */
function decodeText(bytes: Buffer, contentType: string): string {
  const charset = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  try {
    return new TextDecoder(charset).decode(bytes);
  } catch {
    // The charset is unknown.
    return bytes.toString();
  }
}

/** Sends real requests, without redirects or a proxy. */
export const nodeHttpAdapter: AxiosAdapter = async config => {
  const isText = config.responseType === 'text';
  try {
    const response = await axios.getAdapter('http')({
      ...config,
      responseType: isText ? 'arraybuffer' : config.responseType,
      maxRedirects: 0,
      proxy: false,
    });
    return isText
      ? {
          ...response,
          data: decodeText(
            response.data,
            String(response.headers['content-type']),
          ),
        }
      : response;
  } catch (error) {
    if (isAxiosError(error) && error.code) {
      error.code = getPlatformErrorCode(error.code);
    }
    throw error;
  }
};
