import type { LatestRates, RateHistory } from '@/core/api/forex';
import type { SignedPack } from '@/core/api/packs';
import type { Hand, PalmResponse } from '@/core/api/palm';
import type { Period, Rashifal } from '@/core/api/rashifal';
import type { Photo } from './photos';

export type ApiProblem =
  /** No connection was made: the phone is offline, the server is down, or the build has no address. */
  | 'unreachable'
  | 'timeout'
  /** The server answered with an error status. */
  | 'refused'
  /** The answer breaks the contract, as a Wi-Fi sign-in page does. */
  | 'garbled'
  | 'cut-off'
  | 'too-large'
  | 'cancelled';

/** The only error with which an `Api` call rejects. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly problem: ApiProblem;
  /** A refusal's HTTP status, and the server's own code for it. */
  readonly status?: number;
  readonly code?: string;

  constructor(problem: ApiProblem, refusal: { status?: number; code?: string } = {}) {
    super(problem);
    this.problem = problem;
    this.status = refusal.status;
    this.code = refusal.code;
  }
}

export interface CallOptions {
  signal?: AbortSignal;
}

export interface UploadOptions extends CallOptions {
  /** The share of the photo that has been sent, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Our backend. Whatever a call returns has passed the schemas in core/api. */
export interface Api {
  /** The period's texts for all twelve signs, in order, then those of up to `ahead` later periods. */
  rashifal(period: Period, key: string, options?: CallOptions & { ahead?: number }): Promise<Rashifal[]>;
  forex(options?: CallOptions): Promise<LatestRates>;
  rateHistory(currency: string, options?: CallOptions): Promise<RateHistory>;
  /** Null when the server has nothing newer than `version`. The signature is for the caller to check. */
  latestPack(version: number, options?: CallOptions): Promise<SignedPack | null>;
  readPalm(upload: { photo: Photo; hand: Hand }, options?: UploadOptions): Promise<PalmResponse>;
}
