import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

export const GROUNDS = {
  primary: 'bg-tint',
  warning: 'bg-warning-ground',
  error: 'bg-error-ground',
  info: 'bg-info-ground',
  'muted-strong': 'bg-key',
};
export type GroundedTone = keyof typeof GROUNDS;

export interface BadgeProps {
  label: string;
  tone: GroundedTone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <Text
      variant="captionStrong"
      tone={tone}
      className={`max-w-full overflow-hidden rounded-button px-2 py-0.5 ${GROUNDS[tone]}`}
    >
      {label}
    </Text>
  );
}

interface Props {
  tone?: GroundedTone;
  icon?: IconName;
  title: string;
  detail?: string;
  onPress?: () => void;
}

export function Notice({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  detail,
  onPress,
}: Props): ReactElement {
  const box = `min-h-11 flex-row items-center gap-3 rounded-button px-3 py-2.5 ${GROUNDS[tone]}`;
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="labelStrong" tone={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="label" tone={tone}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role={tone === 'error' ? 'alert' : undefined} className={box}>
        {content}
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={onPress} className={`${box} active:opacity-70`}>
      {content}
      <Icon name="chevron-forward" size={18} tone={tone} />
    </Pressable>
  );
}
