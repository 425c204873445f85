import type { ReactElement } from 'react';
import { Row, type RowProps } from '../../../components/index.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import type { Write } from '../store/writes.ts';

/** A queued write, with its values. */
export function WriteRow({
  write,
  ...row
}: { write: Write } & Pick<RowProps, 'first' | 'children'>): ReactElement {
  const { t, format } = useWords();
  const { nameOf, productName } = useSetup();
  const badges: RowProps['badges'] = [{ label: t(`sync.kinds.${write.kind}`), tone: 'muted-strong' }];

  if (write.kind === 'putBatch' || write.kind === 'deleteBatch') {
    const { sizeId, date, locationId, netKg, note } = 'body' in write ? write.body : write.was;
    const detail = dotted(format.shortDate(date), nameOf('locations', locationId), note);
    return (
      <Row
        {...row}
        icon="fish-outline"
        title={productName(sizeId)}
        detail={detail}
        value={format.kg(netKg)}
        badges={'was' in write ? badges : []}
      />
    );
  }
  const values = 'body' in write ? write.body : write.was;
  const start = format.moment('at' in values ? values.at : values.start);
  const end = write.kind === 'putClockEntry' && write.body.end;
  const place = (write.kind === 'clockIn' || write.kind === 'putClockEntry') && write.body.locationId;
  const detail = dotted(end ? `${start} – ${format.time(end)}` : start, place && nameOf('locations', place));
  return (
    <Row
      {...row}
      icon="time-outline"
      title={nameOf('members', values.memberId)}
      detail={detail}
      badges={badges}
    />
  );
}
