import type { Instant } from '@graat/domain';
import type { ReactElement } from 'react';
import { Text } from '../../../components/index.ts';
import { useNow } from '../../../hooks/useClock.ts';

/** Ticks by itself, so that nothing around it redraws. */
export function Timer({ since, variant }: { since: Instant; variant: 'display' | 'hero' }): ReactElement {
  const seconds = Math.max(0, Math.floor((useNow(1000) - Date.parse(since)) / 1000));
  const two = (part: number): string => String(Math.floor(part) % 60).padStart(2, '0');
  return (
    <Text
      role="timer"
      variant={variant}
      tabular
    >{`${Math.floor(seconds / 3600)}:${two(seconds / 60)}:${two(seconds)}`}</Text>
  );
}
