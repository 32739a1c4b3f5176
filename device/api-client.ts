import axios, { type AxiosProgressEvent, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';
import { errorSchema } from '@/core/api/error';
import { latestRatesSchema, rateHistorySchema } from '@/core/api/forex';
import { MAX_PACK_BYTES, signedPackSchema } from '@/core/api/packs';
import { palmResponseSchema } from '@/core/api/palm';
import { MAX_ANSWER_BYTES, TIMEOUT_MS } from '@/core/api/patience';
import { rashifalSetSchema } from '@/core/api/rashifal';
import { ApiError, type Api, type ApiProblem } from '@/lib/services/api';

/** A pack takes this many times as long as other answers may, for slow mobile connections. */
const PACK_PATIENCE = 4;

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

/** On Android, `loaded` stays at zero while text arrives. */
function sizeSoFar({ loaded, event }: AxiosProgressEvent): number {
  const request = (event as ProgressEvent<XMLHttpRequest> | undefined)?.target;
  return Math.max(loaded, request?.responseText.length ?? 0);
}

export function createApiClient(baseURL: string, timeout = TIMEOUT_MS): Api {
  const http = axios.create({ baseURL, responseType: 'text', validateStatus: null });
  const usualLimits = { ms: timeout, bytes: MAX_ANSWER_BYTES };
  const packLimits = { ms: timeout * PACK_PATIENCE, bytes: MAX_PACK_BYTES };

  /**
   * Keeps both limits itself. On phones axios ignores `maxContentLength`, and its `timeout` comes back
   * as a plain network error on Android and counts only idle time on iOS.
   */
  async function send(request: AxiosRequestConfig, signal?: AbortSignal, limits = usualLimits) {
    if (signal?.aborted) throw new ApiError('cancelled');
    const transfer = new AbortController();
    let stoppedFor: ApiProblem | undefined;
    function stop(problem: ApiProblem) {
      stoppedFor ??= problem;
      transfer.abort();
    }
    const cancel = () => stop('cancelled');
    const deadline = setTimeout(() => stop('timeout'), limits.ms);
    // A pack's longer limit is for a slow connection, not a dead one.
    const awaitMore = () => setTimeout(() => stop('timeout'), timeout);
    let silence = awaitMore();
    signal?.addEventListener('abort', cancel);

    let begun = false;
    // axios throttles progress, so a last report may come after the end.
    let ended = false;
    let response: AxiosResponse<string>;
    try {
      response = await http.request<string>({
        ...request,
        signal: transfer.signal,
        onDownloadProgress(progress) {
          const size = sizeSoFar(progress);
          begun ||= size > 0;
          clearTimeout(silence);
          if (!ended) silence = awaitMore();
          if (size > limits.bytes) stop('too-large');
        },
      });
    } catch {
      throw new ApiError(stoppedFor ?? (begun ? 'cut-off' : 'unreachable'));
    } finally {
      ended = true;
      clearTimeout(deadline);
      clearTimeout(silence);
      signal?.removeEventListener('abort', cancel);
    }

    if (response.status >= 300) throw refusal(response);
    if (response.data.length > limits.bytes) throw new ApiError('too-large');
    return response;
  }

  return {
    async rashifal(period, key, { signal, ahead } = {}) {
      const { data } = await send({ url: '/rashifal', params: { period, key, ahead } }, signal);
      const texts = readBody(rashifalSetSchema, data);
      // A cache that ignores the query would otherwise pass one day's text off as another's.
      if (texts[0]!.periodKey !== key || texts.some((text) => text.period !== period))
        throw new ApiError('garbled');
      return texts;
    },

    async forex({ signal } = {}) {
      return readBody(latestRatesSchema, (await send({ url: '/forex' }, signal)).data);
    },

    async rateHistory(currency, { signal } = {}) {
      const { data } = await send({ url: '/forex/history', params: { currency } }, signal);
      const history = readBody(rateHistorySchema, data);
      if (history.currency !== currency) throw new ApiError('garbled');
      return history;
    },

    async latestPack(version, { signal } = {}) {
      const request = { url: '/packs/latest', params: { after: version } };
      const { status, data } = await send(request, signal, packLimits);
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
          onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
        },
        signal,
      );
      return readBody(palmResponseSchema, data);
    },
  };
}
