import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon.tsx';
import { Badge, type BadgeProps } from './Notice.tsx';
import { Text, type Tone } from './Text.tsx';

export interface RowProps {
  title: string;
  detail?: string;
  /** What the tinted circle holds. */
  icon?: IconName | 'initials';
  badges?: (BadgeProps | false | undefined)[];
  value?: string;
  valueTone?: Tone;
  valueDetail?: string;
  valueBadge?: BadgeProps;
  /** Stands under the row, over its full width. */
  children?: ReactNode;
  /** The first row of a card without a title has no line above it. */
  first?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress?: () => void;
}

function initialsOf(name: string): string {
  const letters = name.split(' ').map((word) => [...word][0] ?? '');
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

function Circle({ icon, title }: Required<Pick<RowProps, 'icon' | 'title'>>): ReactElement {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-tint">
      {icon === 'initials' ? (
        <Text variant="labelStrong" tone="primary" allowFontScaling={false}>
          {initialsOf(title)}
        </Text>
      ) : (
        <Icon name={icon} />
      )}
    </View>
  );
}

export function Row({
  title,
  detail,
  icon,
  badges = [],
  value,
  valueTone,
  valueDetail,
  valueBadge,
  children,
  first,
  checked,
  onPress,
}: RowProps): ReactElement {
  const box = `min-h-14 justify-center gap-2 border-hairline py-2.5 ${first ? 'border-t-0' : 'border-t'}`;
  const isCheckbox = checked !== undefined;
  const content = (
    <>
      <View className="flex-row items-center gap-3">
        {isCheckbox && (
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            size={28}
            tone={checked ? 'primary' : 'muted'}
          />
        )}
        {icon && <Circle icon={icon} title={title} />}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            {!!detail && (
              <Text variant="label" tone="muted" className="max-w-full">
                {detail}
              </Text>
            )}
            {badges.map((badge) => badge && <Badge key={badge.label} {...badge} />)}
          </View>
        </View>
        {value ? (
          <View className="items-end">
            <Text variant="strong" tone={valueTone} tabular>
              {value}
            </Text>
            {!!valueDetail && (
              <Text variant="label" tone="muted" tabular>
                {valueDetail}
              </Text>
            )}
            {valueBadge && <Badge {...valueBadge} />}
          </View>
        ) : (
          onPress && !isCheckbox && <Icon name="chevron-forward" size={18} tone="muted" />
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  return (
    <Pressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      className={`${box} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
