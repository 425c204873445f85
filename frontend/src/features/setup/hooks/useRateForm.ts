import { rateInput, type IsoDate, type Rate } from '@graat/domain';
import { useState } from 'react';
import { z } from 'zod';
import { useFeedback } from '../../../components/index.ts';
import { useChange, useIdMaker } from '../../../hooks/useAction.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useSchemaForm, type Form } from '../../../hooks/useSchemaForm.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import type { StackParams } from '../../../navigation/routes.ts';
import { useBatches } from '../../production/hooks/useBatches.ts';
import { optionsOf, preselect, useSetup } from './useSetup.ts';

/** An empty size stands for all sizes of the species. */
const schema = rateInput.extend({ sizeId: z.string() });

interface RateForm {
  form: Form<Record<keyof z.output<typeof schema>, string>>;
  /** The stored rate that the form changes, if it does not add one. */
  editing: Rate | undefined;
  edit(rate: Rate): void;
  remove(rate: Rate): Promise<void>;
}

export function useRateForm(given: StackParams['RateForm']): RateForm {
  const { t, format } = useWords();
  const { tell } = useFeedback();
  const { clients, species, sizesOf, ratesFor } = useSetup();
  const change = useChange();
  const newId = useIdMaker();
  const today = useToday();
  const batches = useBatches();
  const [picked, setPicked] = useState<Rate>();

  /** Early enough for the recent batches that wait for this rate. */
  function firstDate(): IsoDate {
    const waiting = batches.filter(
      ({ noRate, clientId, speciesId, sizeId }) =>
        noRate &&
        clientId === given.clientId &&
        speciesId === given.speciesId &&
        sizeId === (given.sizeId ?? sizeId),
    );
    return waiting.reduce(
      (earliest, { date }) => (date < earliest ? date : earliest),
      given.validFrom ?? today,
    );
  }

  async function send(
    body: { put?: Rate[]; deleteIds: string[] },
    done: string,
    close: () => void,
  ): Promise<void> {
    const { repriced } = await change((api) => api.changeRates({ body }));
    tell(dotted(done, repriced > 0 && t('setup.rates.repriced', { count: repriced })));
    close();
  }

  const editedBy = ({ clientId, sizeId }: Pick<Rate, 'clientId' | 'sizeId'>): Rate | undefined =>
    picked?.clientId === clientId && picked.sizeId === sizeId ? picked : undefined;

  const form = useSchemaForm({
    schema,
    defaults: {
      clientId: given.clientId ?? preselect(optionsOf(clients)),
      speciesId: given.speciesId ?? preselect(optionsOf(species)),
      sizeId: given.sizeId ?? '',
      pricePerKgNet: '',
      validFrom: useState(firstDate)[0],
    },
    numbers: { pricePerKgNet: 'small' },
    save(input, { close }) {
      const sizeIds = input.sizeId
        ? [input.sizeId]
        : optionsOf(sizesOf(input.speciesId)).map(({ value }) => value);
      const put = sizeIds.map((sizeId) => {
        const sameDay = ratesFor(input.clientId, sizeId).find(
          ({ validFrom }) => validFrom === input.validFrom,
        );
        return { ...input, sizeId, id: (editedBy(input) ?? sameDay)?.id ?? newId() };
      });
      return send({ put, deleteIds: [] }, t('setup.rates.saved'), close);
    },
  });

  return {
    form,
    editing: editedBy(form.values),
    edit(rate) {
      setPicked(rate);
      form.set({ pricePerKgNet: format.editable(rate.pricePerKgNet), validFrom: rate.validFrom });
    },
    remove: ({ id }) => send({ deleteIds: [id] }, t('setup.rates.deleted'), form.close),
  };
}
