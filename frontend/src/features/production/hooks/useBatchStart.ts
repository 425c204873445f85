import type { BatchInput, Size } from '@graat/domain';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { selectOwnShifts } from '../../hours/store/selectors.ts';
import { optionsOf, preselect } from '../../setup/hooks/useSetup.ts';
import { selectSetup } from '../../setup/store/selectors.ts';
import { selectBatches } from '../store/selectors.ts';

export type BatchValues = Record<Exclude<keyof BatchInput, 'updatedAt'>, string>;

const MOST_CHIPS = 8;

/** What the form opens with: the given values, or else the last location, species and size; and the recent products. */
export function useBatchStart(given: Partial<BatchInput> = {}): { values: BatchValues; recent: Size[] } {
  const { store } = useRuntime();
  const { format } = useWords();
  return useState(() => {
    const state = store.getState();
    const { byId, locations, sizes, species } = selectSetup(state);
    const { lastBatch } = state.memory;
    const batches = selectBatches(state);
    const shift = selectOwnShifts(state).find(({ end }) => end === null);
    const locationId =
      given.locationId ??
      preselect(optionsOf(locations), lastBatch?.locationId, shift?.locationId, batches[0]?.locationId);

    const usable = (size: Size | undefined): size is Size =>
      !!size && !size.archived && !byId.species[size.speciesId]?.archived;
    const here = [...(lastBatch ? [lastBatch] : []), ...batches].filter(
      (batch) => batch.locationId === locationId,
    );
    const recent = uniq([...here, ...batches].map(({ sizeId }) => byId.sizes[sizeId]))
      .filter(usable)
      .slice(0, MOST_CHIPS);
    const sizeId = given.sizeId ?? preselect(optionsOf(sizes.filter(usable)), recent[0]?.id);
    const values = {
      date: given.date ?? '',
      locationId,
      speciesId: byId.sizes[sizeId]?.speciesId ?? preselect(optionsOf(species)),
      sizeId,
      netKg: format.field(given.netKg),
      grossKg: format.field(given.grossKg),
      note: given.note ?? '',
    };
    return { values, recent };
  })[0];
}
