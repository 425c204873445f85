import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { colors } from '../theme/tokens.ts';
import type { Tone } from './Text.tsx';

export type IconName = keyof typeof Ionicons.glyphMap;

export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'primary',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
});
