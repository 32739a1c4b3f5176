import axios, { AxiosError, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';
import { errorSchema } from '@/core/api/error';
import { rateTableSchema } from '@/core/api/forex';
import { MAX_PACK_BYTES, signedPackSchema } from '@/core/api/packs';
import { palmResponseSchema } from '@/core/api/palm';
import { rashifalSetSchema } from '@/core/api/rashifal';
import { ApiError, type Api } from '@/lib/services/api';

const TIMEOUT_MS = 30_000;

/** A pack takes this many times as long as other answers may, for slow mobile connections. */
const PACK_PATIENCE = 4;

/** Bounds every answer but a pack, and with it what the cache can grow to. */
const MAX_ANSWER_BYTES = 512 * 1024;

function readBody<T>(schema: z.ZodMiniType<T>, text: string): T {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ApiError(/^\[?\{"/.test(text) ? 'cut-off' : 'garbled');
  }
  const result = schema.safeParse(json);
  if (!result.success) throw new ApiError('garbled');
  return result.data;
}

function refusal({ status, data }: AxiosResponse<string>): ApiError {
  try {
    return new ApiError('refused', { status, code: readBody(errorSchema, data).code });
  } catch {
    return new ApiError('refused', { status });
  }
}

export function createApiClient(baseURL: string, timeout = TIMEOUT_MS): Api {
  const http = axios.create({
    baseURL,
    timeout,
    responseType: 'text',
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  async function send(request: AxiosRequestConfig, signal?: AbortSignal, maxBytes = MAX_ANSWER_BYTES) {
    if (signal?.aborted) throw new ApiError('cancelled');
    const transfer = new AbortController();
    const stop = () => transfer.abort();
    signal?.addEventListener('abort', stop);

    let received = 0;
    let response: AxiosResponse<string>;
    try {
      response = await http.request<string>({
        ...request,
        signal: transfer.signal,
        // axios ignores maxContentLength over XMLHttpRequest, which phones and browsers use.
        onDownloadProgress({ loaded }) {
          received = Math.max(received, loaded);
          if (received > maxBytes) stop();
        },
      });
    } catch (error) {
      if (signal?.aborted) throw new ApiError('cancelled');
      if (received > maxBytes) throw new ApiError('too-large');
      if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) throw new ApiError('timeout');
      throw new ApiError(received > 0 ? 'cut-off' : 'unreachable');
    } finally {
      signal?.removeEventListener('abort', stop);
    }

    if (response.status >= 300) throw refusal(response);
    if (response.data.length > maxBytes) throw new ApiError('too-large');
    return response;
  }

  return {
    async rashifal(period, key, { signal } = {}) {
      const { data } = await send({ url: '/rashifal', params: { period, key } }, signal);
      const texts = readBody(rashifalSetSchema, data);
      // A cache that ignores the query would otherwise pass one day's text off as another's.
      if (texts.some((text) => text.period !== period || text.periodKey !== key))
        throw new ApiError('garbled');
      return texts;
    },

    async forex({ signal } = {}) {
      return readBody(rateTableSchema, (await send({ url: '/forex' }, signal)).data);
    },

    async latestPack(version, { signal } = {}) {
      const request = { url: '/packs/latest', params: { after: version }, timeout: timeout * PACK_PATIENCE };
      const { status, data } = await send(request, signal, MAX_PACK_BYTES);
      return status === 204 ? null : readBody(signedPackSchema, data);
    },

    async readPalm({ photo, hand }, { signal, onProgress } = {}) {
      const form = new FormData();
      form.append('hand', hand);
      form.append('photo', photo.formPart);
      const { data } = await send(
        {
          method: 'post',
          url: '/palm',
          data: form,
          headers: { 'Content-Type': 'multipart/form-data' },
          onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
        },
        signal,
      );
      return readBody(palmResponseSchema, data);
    },
  };
}
