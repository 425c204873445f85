import {
  check,
  draftSubject,
  invoiceAmounts,
  nameLines,
  unlessRefusedAs,
  type Amounts,
  type BillableBatch,
  type DraftChoices,
  type DraftSubject,
  type Invoice,
  type InvoiceLine,
} from '@graat/domain';
import { useMemo, useState } from 'react';
import { useChange, useNewId } from '../../../hooks/useAction.ts';
import { useRemote, type Remote } from '../../../hooks/useRemote.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';

export interface Draft {
  id: string;
  subject: DraftSubject;
  periodError: string | undefined;
  choices: Remote<DraftChoices>;
  chosen: BillableBatch[];
  /** Worked out on the phone by the server's own rules, so that it follows each tick. */
  amounts: Amounts<InvoiceLine> | undefined;
  changed: boolean;
  setSubject(subject: DraftSubject): void;
  isChosen(id: string): boolean;
  toggle(id: string): void;
  chooseAll(all: boolean): void;
  save(): Promise<unknown>;
  finalize(expectedTotal: number): Promise<Invoice>;
  remove(): Promise<unknown>;
}

/** Every batch or none, but for the exceptions. */
interface Selection {
  all: boolean;
  except: ReadonlySet<string>;
}

export function useDraft(stored: Invoice | undefined, firstSubject: DraftSubject): Draft {
  const { language } = useWords();
  const { sizes, nameOf } = useSetup();
  const change = useChange();
  const newId = useNewId();
  const id = stored?.id ?? newId;
  const [firstSelection] = useState<Selection>(() => ({ all: !stored, except: new Set(stored?.batchIds) }));
  const [subject, setSubject] = useState(firstSubject);
  const [selection, setSelection] = useState(firstSelection);
  const checked = check(draftSubject, subject, language);
  const choices = useRemote('getDraftChoices', checked.ok ? { query: { ...subject, draftId: id } } : null);
  const { data } = choices;

  const chosen = useMemo(
    () => data?.batches.filter((batch) => selection.all !== selection.except.has(batch.id)) ?? [],
    [data, selection],
  );
  const amounts = useMemo(() => {
    const products = sizes.map((size) => ({
      sizeId: size.id,
      sizeLabel: size.label,
      sortOrder: size.sortOrder,
      speciesName: nameOf('species', size.speciesId),
    }));
    return data && nameLines(invoiceAmounts(chosen, data), products);
  }, [data, chosen, sizes, nameOf]);

  const chooseAll = (all: boolean): void => setSelection({ all, except: new Set() });
  const request = { id, body: { ...subject, batchIds: chosen.map((batch) => batch.id) } };
  return {
    id,
    subject,
    periodError: checked.ok ? undefined : checked.fields.periodTo,
    choices,
    chosen,
    amounts,
    changed: stored ? selection !== firstSelection : !selection.all || selection.except.size > 0,
    setSubject(next) {
      setSubject(next);
      chooseAll(true);
    },
    isChosen: (batchId) => selection.all !== selection.except.has(batchId),
    toggle(batchId) {
      const except = new Set(selection.except);
      if (!except.delete(batchId)) except.add(batchId);
      setSelection({ ...selection, except });
    },
    chooseAll,
    save: () => change((api) => api.putInvoice(request)),
    finalize: (expectedTotal) =>
      change(async (api) => {
        // It is final already when the reply to an earlier try was lost.
        await api.putInvoice(request).catch(unlessRefusedAs('invoice_final'));
        return api.finalizeInvoice({ id, body: { expectedTotal } });
      }),
    remove: () => change((api) => api.deleteInvoice({ id })),
  };
}
