import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  hero: 'text-hero font-bold',
  display: 'text-display font-bold',
  greeting: 'text-greeting font-bold',
  title: 'text-title font-bold',
  section: 'text-section font-bold',
  strong: 'text-body font-semibold',
  body: 'text-body font-regular',
  labelStrong: 'text-label font-semibold',
  label: 'text-label font-regular',
  captionStrong: 'text-caption font-semibold',
  caption: 'text-caption font-regular',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  'muted-strong': 'text-muted-strong',
  primary: 'text-primary',
  card: 'text-card',
  tint: 'text-tint',
  warning: 'text-warning',
  error: 'text-error',
  info: 'text-info',
};
export type Tone = keyof typeof TONES;

const TABULAR: TextProps['style'] = { fontVariant: ['tabular-nums'] };

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Digits of one width, for columns and timers. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  tabular,
  className = '',
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={1.5}
      {...rest}
      style={tabular && TABULAR}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    />
  );
}
