import { check, clockEntryInput, hoursOf } from '@graat/domain';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  Chips,
  FormCheck,
  FormDate,
  FormPicker,
  FormScreen,
  FormText,
  FormTime,
  IconButton,
  Notice,
  Outcome,
  Pair,
  Text,
  useFeedback,
} from '../../../components/index.ts';
import { useNow } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { distinctLocations, optionsOf, useSetup } from '../../setup/hooks/useSetup.ts';
import { AuditList } from '../components/Audit.tsx';
import { useEntryForm } from '../hooks/useEntryForm.ts';

const REASONS = ['forgot', 'wrongTime', 'noPhone', 'checked'] as const;
/** Only an entry that starts in the night can be part of the day before. */
const NIGHT_ENDS = '05:00';

export function EntryFormScreen({ route: { params } }: ScreenProps<'EntryForm'>): ReactElement {
  const { editing } = params;
  const { t, format, language } = useWords();
  const setup = useSetup();
  const now = useNow();
  const { confirm } = useFeedback();
  const {
    form,
    span: { start, end = null },
    remove,
  } = useEntryForm(params);
  const { locationId, editReason, dayBefore } = form.values;

  async function removeIfSure(): Promise<void> {
    const reason = check(clockEntryInput.shape.editReason, editReason, language);
    if (!reason.ok) {
      return form.methods.setError('editReason', { message: t('hours.removeReason') }, { shouldFocus: true });
    }
    if (
      await confirm({
        title: t('hours.removeTitle'),
        message: t('hours.removeMessage'),
        action: t('common.delete'),
        danger: true,
      })
    ) {
      await form.action.run(() => remove(reason.value));
    }
  }

  return (
    <FormScreen
      title={editing ? setup.nameOf('members', editing.memberId) : t('hours.addEntry')}
      form={form}
      actions={
        editing && (
          <IconButton icon="trash-outline" tone="card" label={t('common.delete')} onPress={removeIfSure} />
        )
      }
    >
      {editing?.autoClosed && <Notice title={t('hours.autoClosed')} detail={t('hours.autoClosedDetail')} />}
      {!editing && (
        <FormPicker
          name="memberId"
          label={t('common.roles.employee')}
          options={optionsOf(sortBy(setup.members, [({ active }) => !active]))}
        />
      )}
      <Pair>
        <FormDate name="date" label={t('common.date')} />
        <FormPicker
          name="locationId"
          label={t('common.location')}
          options={optionsOf(distinctLocations(setup), locationId)}
        />
      </Pair>
      <Pair>
        <FormTime name="start" label={t('hours.start')} placeholder={t('hours.timeForm')} />
        <FormTime name="end" label={t('hours.end')} placeholder={t('hours.timeForm')} />
      </Pair>
      <Outcome value={start ? format.duration(hoursOf({ start, end }, now)) : '–'}>
        <Text variant="strong">{t('hours.worked')}</Text>
        {!!start && (
          <Text variant="caption" tone="muted-strong">
            {end ? t('hours.until', { moment: format.moment(end) }) : t('hours.stillIn')}
          </Text>
        )}
      </Outcome>
      {(dayBefore || (!!start && format.time(start) < NIGHT_ENDS)) && (
        <FormCheck name="dayBefore" label={t('hours.dayBefore')} detail={t('hours.dayBeforeDetail')} />
      )}
      <FormText name="editReason" label={t('hours.reason')} />
      <Chips
        label={t('hours.commonReasons')}
        options={REASONS.map((reason) => t(`hours.reasons.${reason}`)).map((label) => ({
          value: label,
          label,
        }))}
        value={editReason}
        onChange={(reason) => form.set({ editReason: reason })}
      />
      {editing && <AuditList shift={editing} />}
    </FormScreen>
  );
}
