import { deburr } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { TextField } from './TextField.tsx';

const plain = (text: string): string => deburr(text.trim()).toLowerCase();

/** Whatever the case and the accents. */
export function matchesSearch(name: string, search: string): boolean {
  return search === '' || plain(name).includes(plain(search));
}

export function SearchField(props: { value: string; onChange(text: string): void }): ReactElement {
  const { t } = useWords();
  return <TextField kind="name" inputMode="search" label={t('common.search')} {...props} />;
}
