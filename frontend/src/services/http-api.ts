import { ENDPOINTS, Refused, Unreachable, apiFrom, refusalBody, type Endpoint } from '@graat/domain';
import axios, { type AxiosResponse } from 'axios';
import type { Services } from './services.ts';

const TIMEOUT_MS = 15_000;

/** Anything but the status and shape that the contract promises, such as a Wi-Fi login page, is no answer. */
function readReply(endpoint: Endpoint, { status, data, headers }: AxiosResponse): unknown {
  const refusal = status >= 400 && refusalBody.safeParse(data).data;
  if (refusal) throw new Refused(status, refusal);
  if (status === (endpoint.status ?? 200)) {
    if (endpoint.file && headers['content-type'] === endpoint.file) return new Uint8Array(data);
    if (!endpoint.file && !endpoint.reply) return undefined;
    const reply = endpoint.reply?.safeParse(data);
    if (reply?.success) return reply.data;
  }
  throw new Unreachable(`Status ${status} did not come from the Graat server.`);
}

export function httpApi(baseURL: string): Services['connect'] {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null });
  return (token, language) =>
    apiFrom(async (name, request) => {
      const endpoint: Endpoint = ENDPOINTS[name];
      const response = await http
        .request({
          method: endpoint.method,
          url: endpoint.path.replace('{id}', request.id ?? ''),
          params: request.query,
          data: request.body,
          responseType: endpoint.file ? 'arraybuffer' : undefined,
          headers: { 'Accept-Language': language(), Authorization: token && `Bearer ${token}` },
        })
        .catch((error: Error) => Promise.reject(new Unreachable(error.message)));
      return readReply(endpoint, response);
    });
}
