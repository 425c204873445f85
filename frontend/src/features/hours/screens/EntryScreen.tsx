import type { ReactElement } from 'react';
import { Card, Footnote, Page, Screen } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { AuditList } from '../components/Audit.tsx';
import { ShiftRow } from '../components/ShiftRow.tsx';

/** An entry for someone who may read it but not correct it. */
export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactElement {
  const { shift } = route.params;
  const { t, format } = useWords();
  return (
    <Screen title={format.dayTitle(shift.date)}>
      <Page>
        <Card rows>
          <ShiftRow first inert shift={shift} about="place" />
          <Footnote>{t('hours.askLeader')}</Footnote>
        </Card>
        <AuditList shift={shift} />
      </Page>
    </Screen>
  );
}
