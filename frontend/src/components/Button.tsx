import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { colors } from '../theme/tokens.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text, type Tone } from './Text.tsx';

const KINDS = {
  primary: { box: 'border-primary bg-primary active:bg-primary-pressed', tone: 'card' },
  secondary: { box: 'border-primary bg-card active:bg-tint', tone: 'primary' },
  danger: { box: 'border-error bg-card active:bg-error-ground', tone: 'error' },
  disabled: { box: 'border-hairline bg-hairline active:bg-hairline', tone: 'muted-strong' },
} as const;

interface Tappable {
  label: string;
  onPress(): void;
}

interface Props extends Tappable {
  kind?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Ignores taps for now, without looking different. */
  inert?: boolean;
  large?: boolean;
  /** As tall as its neighbour in a pair. */
  fills?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  inert = false,
  large,
  fills,
}: Props): ReactElement {
  const { box, tone } = KINDS[disabled ? 'disabled' : kind];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy || inert}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button border px-3 py-1 ${large ? 'min-h-20' : 'min-h-14'} ${fills ? 'grow' : ''} ${box}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={large ? 32 : 22} tone={tone} />
      )}
      <Text variant={large ? 'greeting' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons side by side, each as wide as its words need. They stack when those do not fit. */
export function ButtonRow({ children }: { children: ReactNode[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {children.map(
        (button, index) =>
          button && (
            <View key={index} className="min-w-[36%] max-w-full grow">
              {button}
            </View>
          ),
      )}
    </View>
  );
}

export function LinkButton({
  label,
  onPress,
  icon,
  tone = 'primary',
  leadsOn,
}: Tappable & { icon?: IconName; tone?: Tone; leadsOn?: boolean }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center justify-center gap-1.5 active:opacity-60"
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="labelStrong" tone={tone} className="shrink">
        {label}
      </Text>
      {leadsOn && <Icon name="chevron-forward" size={16} tone={tone} />}
    </Pressable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  tone,
  disabled,
}: Tappable & { icon: IconName; tone?: Tone; disabled?: boolean }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-button active:bg-ink/10 ${disabled ? 'opacity-30' : 'opacity-100'}`}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Pressable>
  );
}
