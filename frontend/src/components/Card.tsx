import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';

/** A card of rows has no gaps and little padding, because each row brings its own. */
export function Card({ children, rows }: { children: ReactNode; rows?: boolean }): ReactElement {
  return (
    <View className={`rounded-card border border-hairline bg-card px-4 ${rows ? 'py-1' : 'gap-3 py-4'}`}>
      {children}
    </View>
  );
}

export function CardTitle({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="max-w-full py-2">
        <Text role="heading" variant="section">
          {title}
        </Text>
        {!!detail && (
          <Text variant="label" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="section" className="pt-2">
      {children}
    </Text>
  );
}

/** A quiet line that explains what stands above it. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted" className="border-t border-hairline py-3">
      {children}
    </Text>
  );
}
