import proxyAddr from '@fastify/proxy-addr';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { HttpError } from './errors';

/** A CDN would keep one caller's counts with the answer, and show them to everyone. */
const NO_COUNTS = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };

const UNNAMED_CALLERS =
  'Requests from a TRUST_PROXY address name no outside caller, so they are not rate-limited. Have the proxy send X-Forwarded-For.';
const UNLISTED_PROXY =
  'An address that forwards for others reached the rate limit. If it is your proxy or CDN, add it to TRUST_PROXY.';

/** `ips` holds the socket's address, then each forwarded one up to the first that is not trusted. */
function forwardsForOthers({ headers, ips = [] }: FastifyRequest): boolean {
  const forwarded = headers['x-forwarded-for'];
  return forwarded !== undefined && String(forwarded).split(',').length >= ips.length;
}

/** Limits each caller on the routes that are added after it. An IPv6 caller counts by its /64. */
export async function limitRate(app: FastifyInstance, { RATE_LIMIT, TRUST_PROXY }: Settings): Promise<void> {
  const isProxy = proxyAddr.compile(TRUST_PROXY);
  const warned = new Set<string>();
  function warnOnce(message: string) {
    if (!warned.has(message)) app.log.warn(message);
    warned.add(message);
  }

  await app.register(rateLimit, {
    max: RATE_LIMIT,
    timeWindow: '1 minute',
    addHeaders: NO_COUNTS,
    addHeadersOnExceeding: NO_COUNTS,
    // A caller that has already hung up has no address.
    keyGenerator: ({ ip = '' }) => normalizeIP(ip),
    // A proxy's own address stands for all its users, so a limit on it would let one lock out the rest.
    allowList({ ip }) {
      const unnamed = isProxy(ip, 0);
      if (unnamed) warnOnce(UNNAMED_CALLERS);
      return unnamed;
    },
    onExceeded(request) {
      if (forwardsForOthers(request)) warnOnce(UNLISTED_PROXY);
    },
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, 'rate-limited', `Too many requests from this address. Try again in ${after}.`),
  });
}
