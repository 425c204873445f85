import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion.ts';
import { useWords } from '../i18n/useWords.ts';
import { Text } from './Text.tsx';

/** A bottom sheet. A tap beside it, or Android's back button, closes it. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  const { t } = useWords();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-ink/50">
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          className="min-h-16 flex-1"
        />
        <View
          className="w-full max-w-column shrink self-center rounded-t-card bg-card"
          style={{ paddingBottom: bottom }}
        >
          <ScrollView contentContainerClassName="gap-3 p-4 pt-6">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
