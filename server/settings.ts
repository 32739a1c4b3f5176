import * as z from 'zod/mini';
import { describeIssues } from './http/errors';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

function wholeNumber(least: number, most: number) {
  const rule = `must be a whole number from ${least} to ${most}`;
  return z.pipe(z.coerce.number(rule), z.int(rule).check(z.gte(least, rule), z.lte(most, rule)));
}

const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];
const PROXY_RULE =
  'must list addresses or CIDR ranges, such as 10.0.0.0/8, and not a count of proxies or "true". Leave it unset for a proxy on this machine or a private network';

// Fastify would read "1" as the address 0.0.0.1, and so trust no real proxy.
const proxySchema = z.union([z.enum(PRIVATE_NETWORKS), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxiesSchema = z
  .pipe(
    z.string(),
    z.transform((list) => list.split(/\s*,\s*/)),
  )
  .check(z.refine((proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success), PROXY_RULE));

const settingsSchema = z.object({
  HOST: z._default(z.string(), '127.0.0.1'),
  PORT: z._default(wholeNumber(0, 65_535), 8787),
  DATA_DIR: z._default(z.string(), 'data'),
  FOREX_FEED_URL: z.optional(z.url({ protocol: /^https?$/, error: 'must be an http or https address' })),
  /** The proxies whose X-Forwarded-For is believed. The default is any on a private network. */
  TRUST_PROXY: z._default(proxiesSchema, PRIVATE_NETWORKS),
  /** Requests a minute from one address. A mobile carrier puts thousands of phones behind each. */
  RATE_LIMIT: z._default(wholeNumber(1, 1e9), 6000),
  PALM_WORKERS: z.optional(wholeNumber(1, 64)),
  /** Without a port there are no metrics. Their host does not follow HOST, which may be public. */
  METRICS_PORT: z.optional(wholeNumber(0, 65_535)),
  METRICS_HOST: z._default(z.string(), '127.0.0.1'),
  LOG_LEVEL: z._default(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. Throws an error that names each wrong one. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const set = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(set));
  if (!result.success) throw new Error(describeIssues(result.error));
  return result.data;
}
