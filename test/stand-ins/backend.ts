import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { historyQuerySchema } from '@/core/api/forex';
import { MAX_PACK_BYTES, packQuerySchema, type SignedPack } from '@/core/api/packs';
import type { Hand } from '@/core/api/palm';
import { rashifalQuerySchema } from '@/core/api/rashifal';
import { NO_HAND, palmReading, rashifalAhead, rateHistory, RATES } from './replies';

/** A number is an error status. */
export type Fault = number | 'timeout' | 'garbled' | 'portal' | 'cut-off' | 'oversized';

const BAD_REQUEST = [400, { code: 'bad-request', message: 'The request breaks the contract.' }] as const;

/** The backend's routes over real HTTP, with fixed answers. Set `fault` to spoil them all. */
export async function startBackendStandIn() {
  async function answer(request: IncomingMessage): Promise<readonly [number, unknown?]> {
    const { pathname, searchParams } = new URL(request.url!, backend.url);
    const query = Object.fromEntries(searchParams);
    const body = await text(request);
    switch (`${request.method} ${pathname}`) {
      case 'GET /health':
        return [200, { status: 'ok' }];
      case 'GET /forex':
        return [200, RATES];
      case 'GET /forex/history': {
        const { data } = historyQuerySchema.safeParse(query);
        return data ? [200, rateHistory([RATES], data.currency)] : BAD_REQUEST;
      }
      case 'GET /rashifal': {
        const { data } = rashifalQuerySchema.safeParse(query);
        if (!data) return BAD_REQUEST;
        const texts = rashifalAhead(data.period, data.key, data.ahead);
        return [200, data.sign ? texts[data.sign - 1] : texts];
      }
      case 'GET /packs/latest': {
        const { data } = packQuerySchema.safeParse(query);
        if (!data) return BAD_REQUEST;
        if (data.after !== undefined && (backend.pack?.version ?? 0) <= data.after) return [204];
        return backend.pack ? [200, backend.pack] : [404, { code: 'no-pack', message: 'No pack.' }];
      }
      case 'POST /palm': {
        const hand = /name="hand"\r\n\r\n(left|right)\r\n/.exec(body)?.[1];
        if (!hand || !body.includes('name="photo"')) return BAD_REQUEST;
        return [200, backend.handFound ? palmReading(hand as Hand) : NO_HAND];
      }
      default:
        return [404, { code: 'not-found', message: 'There is no such route.' }];
    }
  }

  const server = createServer(async (request, response) => {
    const { fault } = backend;
    backend.requests.push(request.url!);
    const [status, json] = await answer(request).catch(() => BAD_REQUEST);
    const body = JSON.stringify(json) ?? '';
    const begin = (code: number, type = 'application/json') =>
      response.writeHead(code, { 'content-type': type });

    if (fault === undefined) begin(status).end(body);
    else if (typeof fault === 'number') begin(fault).end('{"code":"stand-in","message":"Refused."}');
    else if (fault === 'garbled') begin(200).end(body.replace(/:[\d.]+/g, ':null') || '{}');
    else if (fault === 'portal')
      begin(200, 'text/html').end('<!doctype html><h1>Sign in to use this Wi-Fi</h1>');
    else if (fault === 'oversized') begin(200).end(body.padEnd(MAX_PACK_BYTES + 1));
    else if (fault === 'cut-off') {
      begin(200).write(body.slice(0, body.length / 2), () => setTimeout(() => response.destroy(), 200));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const backend = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    fault: undefined as Fault | undefined,
    handFound: true,
    pack: undefined as SignedPack | undefined,
    requests: [] as string[],
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return backend;
}
