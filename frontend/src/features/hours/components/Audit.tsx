import type { AuditLine } from '@graat/domain';
import type { ReactElement } from 'react';
import { Card, CardTitle, Footnote, Row, Text } from '../../../components/index.ts';
import { useRemote } from '../../../hooks/useRemote.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import type { ShiftFilter } from '../hooks/useShifts.ts';
import type { ShownShift } from '../store/selectors.ts';
import { timesOf } from './ShiftRow.tsx';

function AuditRow({ line }: { line: AuditLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { nameOf } = useSetup();
  const { before, after } = line;
  const sides = [before, after].flatMap((side) =>
    side
      ? dotted(
          !after && nameOf('members', line.memberId),
          before && before.date !== after?.date && format.shortDay(side.date),
          timesOf(words, side, t('hours.open')),
          before && after && before.locationId !== after.locationId && nameOf('locations', side.locationId),
        )
      : [],
  );
  return (
    <Row title={line.reason} detail={dotted(line.editedByName, format.moment(line.editedAt))}>
      <Text variant="label" className="-mt-1">
        {sides.join('  →  ')}
      </Text>
    </Row>
  );
}

/** Who changed an entry, when and why. */
export function AuditList({ shift }: { shift: ShownShift }): ReactElement {
  const { t } = useWords();
  const { data, failure } = useRemote('getClockAudit', shift.unsynced ? null : { id: shift.id });
  const unavailable = failure || shift.unsynced ? 'hours.auditOffline' : 'common.loading';
  return (
    <Card rows>
      <CardTitle title={t('hours.audit')} />
      {data?.items.map((line, index) => (
        <AuditRow key={index} line={line} />
      ))}
      {!data?.items.length && <Footnote>{t(data ? 'hours.auditEmpty' : unavailable)}</Footnote>}
    </Card>
  );
}

/** The entries that were removed from a period, with the reasons. */
export function Removals({ filter }: { filter: ShiftFilter }): ReactElement | null {
  const { t } = useWords();
  const { data } = useRemote('listClockRemovals', { query: filter });
  if (!data?.items.length) return null;
  return (
    <Card rows>
      <CardTitle title={t('hours.removed')} />
      {data.items.map((line) => (
        <AuditRow key={line.entryId} line={line} />
      ))}
    </Card>
  );
}
