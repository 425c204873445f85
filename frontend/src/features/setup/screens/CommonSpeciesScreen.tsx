import { LANGUAGES } from '@graat/domain';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Button, Card, FailureNotice, Footnote, Page, Row, Screen } from '../../../components/index.ts';
import { useAction, useChange, useIdMaker } from '../../../hooks/useAction.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { COMMON_SPECIES, type CommonSpecies } from '../common-species.ts';
import { useSetup } from '../hooks/useSetup.ts';

export function CommonSpeciesScreen({ navigation }: ScreenProps<'CommonSpecies'>): ReactElement {
  const { t, format, language } = useWords();
  const known = useSetup().species.map(({ name }) => name.toLowerCase());
  const change = useChange();
  const newId = useIdMaker();
  const { run, running, failure } = useAction();
  const [chosen, setChosen] = useState<CommonSpecies[]>([]);

  const offered = COMMON_SPECIES.filter((common) =>
    LANGUAGES.every((any) => !known.includes(common[any].toLowerCase())),
  );

  function sizesOf({ sizesFromKg: bounds }: CommonSpecies): string {
    if (bounds.length === 0) return t('setup.species.unsorted');
    return t('setup.species.classes', {
      last: bounds.length,
      largest: format.field(bounds[0]),
      smallest: format.field(bounds.at(-1)),
    });
  }

  async function add(): Promise<void> {
    const species = chosen.map((common) => {
      const labels = common.sizesFromKg.map((_, index) => String(index + 1));
      const sizes = (labels.length > 0 ? labels : [t('setup.species.unsorted')]).map((label) => ({
        id: newId(),
        label,
      }));
      return { id: newId(), name: common[language], sizes };
    });
    await change((api) => api.addSpeciesWithSizes({ body: { species } }));
    navigation.goBack();
  }

  const label =
    chosen.length > 0 ? t('setup.species.addChosen', { count: chosen.length }) : t('setup.species.tickSome');
  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Button label={label} disabled={chosen.length === 0} busy={!!running} onPress={() => run(add)} />
    </>
  );
  return (
    <Screen title={t('setup.species.commonTitle')} footer={footer}>
      <Page>
        <Card rows>
          {offered.map((common, index) => (
            <Row
              key={common.en}
              first={index === 0}
              title={common[language]}
              detail={sizesOf(common)}
              checked={chosen.includes(common)}
              onPress={() => setChosen(xor(chosen, [common]))}
            />
          ))}
          <Footnote>{t('setup.species.commonNote')}</Footnote>
        </Card>
      </Page>
    </Screen>
  );
}
