import { Refusal } from '../contract/refusals/index.ts';
import { instantOf, type Instant } from './zones.ts';

const STAMP_LEEWAY_MS = 5000;

/** A stamp from the future would beat every edit until then. The refusal tells the phone the true time. */
export function refuseStampAhead(stamp: Instant, now: number, leewayMs: number = STAMP_LEEWAY_MS): void {
  if (Date.parse(stamp) > now + leewayMs) {
    throw new Refusal('clock_ahead', { params: { serverTime: instantOf(now) } });
  }
}

/** The `updatedAt` of an edit made now: always later than the version that it was made on. */
export function stampEdit(now: number, madeOn?: Instant): Instant {
  return instantOf(madeOn ? Math.max(now, Date.parse(madeOn) + 1) : now);
}
