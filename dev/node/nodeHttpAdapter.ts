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

/** Sends real requests, without redirects or a proxy. */
export const nodeHttpAdapter: AxiosAdapter = async config => {
  try {
    return await axios.getAdapter('http')({
      ...config,
      maxRedirects: 0,
      proxy: false,
    });
  } catch (error) {
    if (isAxiosError(error) && error.code) {
      error.code = getPlatformErrorCode(error.code);
    }
    throw error;
  }
};
