import { deburr } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { TextField } from './TextField.tsx';

const LONG_LIST = 20;

const plain = (text: string): string => deburr(text.trim()).toLowerCase();

interface Search {
  /** Only for a list that is long enough to need one. */
  field: ReactElement | null;
  /** Whatever the case and the accents. */
  matches(name: string): boolean;
}

export function useSearch(listLength: number): Search {
  const { t } = useWords();
  const [text, setText] = useState('');
  if (listLength < LONG_LIST) return { field: null, matches: () => true };
  return {
    field: (
      <TextField kind="name" inputMode="search" label={t('common.search')} value={text} onChange={setText} />
    ),
    matches: (name) => text === '' || plain(name).includes(plain(text)),
  };
}
