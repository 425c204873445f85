import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from './Text.tsx';

export interface Figure {
  value: string;
  label: string;
  tone?: Tone;
}

/** Bold figures on tiles. A tile is never narrower than its figure: it moves to the next line instead. */
export function Tiles({ figures, paired }: { figures: Figure[]; paired?: boolean }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {figures.map(({ value, label, tone = 'primary' }) => (
        <View
          key={label}
          accessible
          className={`grow rounded-button bg-page py-2.5 ${paired ? 'min-w-[48%] px-3' : 'px-2'}`}
        >
          <Text variant="title" tone={tone}>
            {value}
          </Text>
          <Text variant="caption" tone="muted-strong">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function Meter({ share, loss }: { share: number; loss?: boolean }): ReactElement {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-hairline">
      <View
        className={`h-full rounded-full ${loss ? 'bg-error' : 'bg-accent'}`}
        style={{ width: `${clamp(share || 0, 0, 1) * 100}%` }}
      />
    </View>
  );
}

/** The pale green card that holds an outcome. */
export function Outcome({
  value,
  valueDetail,
  children,
}: {
  value: string;
  valueDetail?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-2 rounded-button border border-tint-border bg-tint px-3 py-1">
      <View className="min-w-28 flex-1">{children}</View>
      <View className="items-end">
        <Text variant="greeting" tone="primary">
          {value}
        </Text>
        {!!valueDetail && (
          <Text variant="caption" tone="muted-strong">
            {valueDetail}
          </Text>
        )}
      </View>
    </View>
  );
}
