import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const FOLDER = resolve('test/accessibility/tours');
const load = createRequire(`${FOLDER}/`);
const features = readdirSync(FOLDER).map((file) => load(`./${file}`));
const collect = (kind) => features.flatMap((feature) => Object.entries(feature[kind] ?? {}));

/**
 * A tour walks through a feature's routes and the main states behind them, in the user's language.
 * `visit` opens a route and inspects it; `inspect` inspects what is on screen now.
 */
export const OFFLINE_TOURS = collect('OFFLINE_TOURS');

/** These begin with no server; `connect` puts the real one behind the page. */
export const ONLINE_TOURS = collect('ONLINE_TOURS');
