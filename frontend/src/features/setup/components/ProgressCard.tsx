import type { ReactElement } from 'react';
import { Card, Meter, Row } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { STEPS, useStepsLeft } from '../hooks/useProgress.ts';

/** Leads a new owner to the next step, and at last to their first batch. */
export function ProgressCard(): ReactElement {
  const { t } = useWords();
  const navigate = useNavigate();
  const left = useStepsLeft();
  const [next] = left;
  const done = STEPS.length - left.length;
  return (
    <Card rows>
      <Row
        first
        title={t('setup.progress.title')}
        detail={t(`setup.progress.${next ?? 'batch'}`)}
        value={t('common.countOf', { part: done, whole: STEPS.length })}
        valueTone="primary"
        onPress={() =>
          next ? navigate('Tabs', { screen: 'Setup', params: { tab: next } }) : navigate('BatchForm', {})
        }
      >
        <Meter share={done / STEPS.length} />
      </Row>
    </Card>
  );
}
