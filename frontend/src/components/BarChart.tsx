import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from './Text.tsx';

export interface Bar {
  key: string;
  value: number;
  /** Above the bar. */
  figure: string;
  /** Under the bar. */
  label: string;
  /** For a screen reader. */
  description: string;
  strong?: boolean;
  onPress(): void;
}

/** Bars with their values. More than fit side by side scroll, and open at the latest. */
export function BarChart({ bars, height }: { bars: readonly Bar[]; height: number }): ReactElement {
  const line = useRef<ScrollView>(null);
  const highest = Math.max(...bars.map(({ value }) => value));
  const shown = bars.map(({ value, strong }) => value > 0 || !!strong).lastIndexOf(true) + 1;
  // The latest bar that says something ends up about sixth from the left.
  const showLatest = (width: number): void =>
    line.current?.scrollTo({ x: Math.max(0, ((shown - 6) * width) / bars.length), animated: false });
  return (
    <ScrollView
      ref={line}
      horizontal
      onContentSizeChange={showLatest}
      className="-mx-2 grow-0"
      contentContainerClassName="grow items-end"
    >
      {bars.map(({ key, value, figure, label, description, strong, onPress }) => {
        const filled = strong ? 'bg-primary' : 'bg-accent';
        return (
          <Pressable
            key={key}
            role="button"
            aria-label={description}
            onPress={onPress}
            className="min-w-11 grow justify-end gap-1 self-stretch px-1 active:opacity-60"
          >
            <Text variant="caption" className="text-center">
              {value > 0 ? figure : ' '}
            </Text>
            <View
              className={`w-full max-w-20 self-center rounded-t-input ${value > 0 ? filled : 'bg-hairline'}`}
              style={{ height: value > 0 ? Math.max(4, (value / highest) * height) : 2 }}
            />
            <Text
              variant={strong ? 'captionStrong' : 'caption'}
              tone={strong ? 'ink' : 'muted'}
              className="text-center"
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
