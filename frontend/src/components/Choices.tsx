import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from './Text.tsx';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** How much of the chip before the chosen one stays in view. */
const PEEK = 120;

/** Pills on a line that scrolls, from edge to edge of the screen. */
export function Chips<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const line = useRef<ScrollView>(null);
  const [offsets] = useState(() => new Map<string | undefined, number>());
  useEffect(
    () => line.current?.scrollTo({ x: Math.max(0, (offsets.get(value) ?? 0) - PEEK), animated: false }),
    [offsets, value],
  );
  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      <View role="tablist" aria-label={label} className="flex-row gap-2 px-4">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => offsets.set(option.value, nativeEvent.layout.x)}
              className={`min-h-11 justify-center rounded-full border px-4 active:opacity-70 ${chosen ? 'border-primary bg-primary' : 'border-outline bg-card'}`}
            >
              <Text variant={chosen ? 'labelStrong' : 'label'} tone={chosen ? 'card' : 'ink'}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

/** It fills its line, unless it is `compact`. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  compact,
}: Props<Value> & { compact?: boolean }): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-button bg-hairline">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 ${compact ? '' : 'grow'} items-center justify-center rounded-button border-[3px] border-hairline px-2.5 active:opacity-70 ${chosen ? 'bg-primary' : 'bg-hairline'}`}
          >
            <Text variant="labelStrong" tone={chosen ? 'card' : 'muted-strong'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
