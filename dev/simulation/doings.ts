import {
  DEFAULT_TIME_ZONE,
  MINUTE_MS,
  dateIn,
  instantOf,
  may,
  stampEdit,
  type BatchInput,
} from '@graat/domain';
import { selectShifts } from '@graat/frontend/src/features/hours/store/selectors.ts';
import { selectBatches } from '@graat/frontend/src/features/production/store/selectors.ts';
import { selectSetup } from '@graat/frontend/src/features/setup/store/selectors.ts';
import type { Write } from '@graat/frontend/src/features/sync/store/writes.ts';
import { idOf } from '../sample/ids.ts';
import type { Dice } from './dice.ts';
import type { Phone } from './phone.ts';

// Each edit carries a mark of its own, in its note or reason, by which it is found again afterwards.

function batchWrite({ runtime }: Phone, dice: Dice, locationId: string, mark: string): Write | undefined {
  const state = runtime.store.getState();
  const size = dice.oneOf(selectSetup(state).sizes);
  const old = dice.chance(40) ? dice.oneOf(selectBatches(state).slice(0, 8)) : undefined;
  if (!size) return undefined;
  const body: BatchInput = {
    date: dateIn(runtime.now(), DEFAULT_TIME_ZONE),
    locationId,
    speciesId: size.speciesId,
    sizeId: size.id,
    netKg: dice.between(1, 50_000) / 100,
    grossKg: null,
    note: mark,
    updatedAt: stampEdit(runtime.now(), old?.updatedAt),
  };
  if (old && dice.chance(20)) return { kind: 'deleteBatch', id: old.id, was: body };
  return { kind: 'putBatch', id: old?.id ?? idOf(mark), body, madeOn: old?.updatedAt };
}

function correction({ runtime }: Phone, dice: Dice, mark: string): Write | undefined {
  const shift = dice.oneOf(selectShifts(runtime.store.getState()).slice(-8));
  if (!shift) return undefined;
  const { id, memberId, locationId, end, updatedAt: madeOn } = shift;
  if (dice.chance(25)) return { kind: 'deleteClockEntry', id, query: { reason: mark }, was: shift };
  const start = instantOf(Date.parse(shift.start) - MINUTE_MS);
  return {
    kind: 'putClockEntry',
    id,
    madeOn,
    body: {
      memberId,
      locationId,
      start,
      end,
      date: null,
      editReason: mark,
      updatedAt: stampEdit(runtime.now(), madeOn),
    },
  };
}

function punch({ runtime }: Phone, memberId: string, locationId: string, mark: string): Write {
  const open = selectShifts(runtime.store.getState()).find(
    (shift) => shift.memberId === memberId && shift.end === null,
  );
  const at = stampEdit(runtime.now(), open?.start);
  return open
    ? { kind: 'clockOut', body: { memberId, at }, typed: false }
    : { kind: 'clockIn', body: { id: idOf(mark), memberId, locationId, at } };
}

/** Something that a phone's user might do, going by what their screen shows. */
export function nextWrite(phone: Phone, dice: Dice, mark: string): Write | undefined {
  const { locations, members, byId } = selectSetup(phone.runtime.store.getState());
  const me = byId.members[phone.memberId];
  const location = dice.oneOf(locations);
  const colleague = dice.oneOf(members);
  if (!me || !location || !colleague) return undefined;
  if (!may(me.role, 'leadCrew')) return punch(phone, me.id, location.id, mark);
  if (dice.chance(65)) return batchWrite(phone, dice, location.id, mark);
  return dice.chance(30) ? correction(phone, dice, mark) : punch(phone, colleague.id, location.id, mark);
}
