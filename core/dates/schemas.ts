import * as z from 'zod/mini';

import { asDayNumber, asInstant } from './types';

export const dayNumberSchema = z.pipe(z.int(), z.transform(asDayNumber));
export const instantSchema = z.pipe(z.int(), z.transform(asInstant));
