import { clamp } from 'es-toolkit';
import type { Core } from '../../../store/runtime.ts';
import { remember } from '../../session/store/remember.ts';

/**
 * The server read its clock between our asking and now. The offset moves just as far as that
 * proves it wrong, so a slow reply never spoils a good one.
 */
export function learnClockOffset(core: Core, serverTime: number, askedAt: number): number {
  const known = core.store.getState().session.clockOffset;
  const offset = clamp(known, serverTime - core.services.clock(), serverTime - askedAt);
  remember(core, 'clockOffset', offset);
  return offset;
}
