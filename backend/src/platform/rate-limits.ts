import { Refusal, type RefusalCode } from '@graat/domain';
import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

export interface RateLimit {
  /** Counts one more for an e-mail address, and refuses when that is too many. */
  count(email: string): Promise<void>;
  /** Refuses when an address has none left. */
  check(email: string): Promise<void>;
}

export interface RateLimits {
  failedSignIns: RateLimit;
  codes: RateLimit;
}

/** The counts live in PostgreSQL, so that all server processes share them. */
export function createRateLimits(pool: pg.Pool): RateLimits {
  const limit = (refusal: RefusalCode, points: number, minutes: number): RateLimit => {
    const counter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: refusal,
      points,
      duration: minutes * 60,
    });
    return {
      async count(email) {
        if ((await counter.penalty(email)).consumedPoints > points) throw new Refusal(refusal);
      },
      async check(email) {
        if ((await counter.get(email))?.remainingPoints === 0) throw new Refusal(refusal);
      },
    };
  };
  return { failedSignIns: limit('too_many_sign_ins', 10, 15), codes: limit('too_many_codes', 5, 60) };
}
