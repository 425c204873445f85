import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon.tsx';
import { Text } from '../Text.tsx';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** The box around any field, with its error or hint under it. */
export function FieldFrame({
  error,
  hint,
  active,
  children,
}: Omit<FieldProps, 'label'> & { active?: boolean; children: ReactNode }): ReactElement {
  const resting = active ? 'border-primary' : 'border-outline';
  return (
    <View className="gap-1">
      <View
        className={`overflow-hidden rounded-input bg-card ${active || error ? 'border-2 p-0' : 'border p-px'} ${error ? 'border-error' : resting}`}
      >
        {children}
      </View>
      {error ? (
        <Text role="alert" variant="label" tone="error">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** What a field shows whose value is chosen rather than typed. */
export function ChosenValue({
  label,
  value,
  placeholder,
  icon,
}: {
  label: string;
  value?: string;
  placeholder: string;
  icon: IconName;
}): ReactElement {
  return (
    <View aria-hidden className="min-h-12 flex-row items-center gap-1 py-1 pl-2.5 pr-2">
      <View className="flex-1">
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {label}
        </Text>
        <Text variant={value ? 'strong' : 'body'} tone={value ? 'ink' : 'muted'} numberOfLines={1}>
          {value || placeholder}
        </Text>
      </View>
      <Icon name={icon} size={18} tone="muted" />
    </View>
  );
}

/** Two short fields side by side. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">{children[0]}</View>
      <View className="flex-1">{children[1]}</View>
    </View>
  );
}
