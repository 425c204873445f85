import {
  batchInput,
  checkForm,
  priceBatch,
  readTypedNumber,
  stampEdit,
  type BatchInput,
  type Checked,
  type FieldErrors,
  type Pricing,
  type Rate,
  type Size,
} from '@graat/domain';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';
import { useFeedback } from '../../../components/index.ts';
import { useAction, type Action } from '../../../hooks/useAction.ts';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.ts';
import { useRuntime } from '../../../hooks/useRuntime.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { StackParams } from '../../../navigation/routes.ts';
import { useWorkDate } from '../../hours/hooks/useShifts.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { useSync } from '../../sync/hooks/useSync.ts';
import { rateOf } from '../store/selectors.ts';
import { useBatchStart, type BatchValues } from './useBatchStart.ts';

export interface BatchForm {
  values: BatchValues;
  errors: FieldErrors;
  recent: Size[];
  rate: Rate | undefined;
  /** Null while the net weight cannot be read. */
  pricing: Pricing | null;
  action: Action;
  change(step: Partial<BatchValues> | ((values: BatchValues) => Partial<BatchValues>)): void;
  /** Says whether the batch was stored. */
  save(then: 'close' | 'next'): Promise<boolean>;
  remove(): Promise<void>;
}

const NO_WEIGHTS = { netKg: '', grossKg: '', note: '' };
const NO_ERRORS = {};

function kgIn(typed: string): number | null {
  const read = readTypedNumber(typed || '0');
  return read.kind === 'number' ? read.value : null;
}

export function useBatchForm({ editing, values: given, replacing }: StackParams['BatchForm']): BatchForm {
  const { t, format, language } = useWords();
  const { services, now } = useRuntime();
  const { tell } = useFeedback();
  const navigation = useNavigation();
  const setup = useSetup();
  const sync = useSync();
  const action = useAction();
  const start = useBatchStart(given);
  const [entered, setValues] = useState(start.values);
  const workDate = useWorkDate();
  // Until a date is picked it follows the day, because the form may stay open overnight.
  const values = { ...entered, date: entered.date || workDate };
  const [tried, setTried] = useState(false);
  // From a save until the next key there is nothing to save, so that a double tap saves once.
  const settled = useRef(false);
  const release = useLeaveGuard(
    !isEqual(values, editing || replacing ? start.values : { ...values, ...NO_WEIGHTS }),
  );

  const checked = (typed: BatchValues): Checked<BatchInput> =>
    checkForm(
      batchInput,
      { ...typed, updatedAt: stampEdit(now(), editing?.updatedAt) },
      { netKg: 'large', grossKg: 'large' },
      language,
    );

  function close(): void {
    release();
    navigation.goBack();
  }

  async function save(then: 'close' | 'next'): Promise<boolean> {
    if (settled.current) return false;
    const result = checked(values);
    setTried(!result.ok);
    if (!result.ok) return false;
    const body = result.value;
    settled.current = true;
    if (
      await action.run(() =>
        sync.save(
          [{ kind: 'putBatch', id: editing?.id ?? services.newId(), body, madeOn: editing?.updatedAt }],
          replacing,
        ),
      )
    ) {
      settled.current = false;
      return false;
    }
    if (then === 'close') close();
    else setValues((typed) => ({ ...typed, ...NO_WEIGHTS }));
    if (!editing) sync.memorize({ lastBatch: { locationId: body.locationId, sizeId: body.sizeId } });
    services.buzz('saved');
    tell(t('production.saved', { kg: format.kg(body.netKg) }));
    return true;
  }

  async function remove(): Promise<void> {
    const was = checked(start.values);
    if (editing && was.ok) {
      await sync.save([{ kind: 'deleteBatch', id: editing.id, was: was.value }]).then(close);
    }
  }

  const rate = rateOf(setup, values);
  const netKg = kgIn(values.netKg);
  const grossKg = kgIn(values.grossKg) ?? 0;
  const result = tried && checked(values);
  return {
    values,
    errors: result && !result.ok ? result.fields : NO_ERRORS,
    recent: start.recent,
    rate,
    pricing:
      netKg === null
        ? null
        : priceBatch({ netKg, grossKg: netKg > 0 && grossKg >= netKg ? grossKg : null }, rate?.pricePerKgNet),
    action,
    change: useCallback<BatchForm['change']>(
      (step) => {
        settled.current = false;
        setValues((typed) => ({ ...typed, ...(typeof step === 'function' ? step(typed) : step) }));
      },
      [setValues],
    ),
    save,
    remove,
  };
}
