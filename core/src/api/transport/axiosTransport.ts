import axios, { type AxiosRequestConfig } from 'axios';
import { TIMEOUT_MS, type HttpRequest, type Transport } from './client';
import { untilSilent } from './silence';

function toConfig({ body, headers, ...request }: HttpRequest): AxiosRequestConfig {
  return {
    ...request,
    // Otherwise axios labels an empty POST as a form.
    headers: { 'content-type': false, ...headers },
    data: body,
    transformRequest: [],
    transformResponse: [],
    validateStatus: null,
    // Sessions are bearer tokens, so there is no cookie to look for before each request.
    withXSRFToken: false,
  };
}

export const axiosTransport: Transport = {
  async text(request) {
    const { status, data } = await axios.request<string>({
      ...toConfig(request),
      responseType: 'text',
      timeout: TIMEOUT_MS,
    });
    return { status, body: data };
  },
  bytes: (request) =>
    untilSilent(request.signal, async (signal, heard) => {
      // Through its cache, Chromium sends each range of a file only once the last has been answered.
      const headers = { ...request.headers, 'cache-control': 'no-cache' };
      const { status, data } = await axios.request<ArrayBuffer>({
        ...toConfig({ ...request, headers, signal }),
        responseType: 'arraybuffer',
        onDownloadProgress: heard,
      });
      return { status, body: new Uint8Array(data) };
    }),
};
