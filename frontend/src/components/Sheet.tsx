import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion.ts';
import { useWords } from '../i18n/useWords.ts';
import { Text } from './Text.tsx';

interface Props {
  title: string;
  onClose(): void;
  /** On Android a scrolling sheet would take the swipes that are meant for its content. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

/** A bottom sheet. A tap beside it, or Android's back button, closes it. */
export function Sheet({ title, onClose, hasOwnScrolling, children }: Props): ReactElement {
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
          <ScrollView scrollEnabled={!hasOwnScrolling} contentContainerClassName="gap-3 p-4 pt-6">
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
