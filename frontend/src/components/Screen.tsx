import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n/useWords.ts';
import { IconButton } from './Button.tsx';
import { Toast } from './Feedback.tsx';
import { Text } from './Text.tsx';

interface Props {
  title: string;
  subtitle?: string;
  /** On the right of the green band. */
  actions?: ReactNode;
  /** Directly under the band. */
  banner?: ReactNode;
  /** Pinned under the thumb, clear of the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, subtitle, actions, banner, footer, children }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBack = !inTabs && navigation.canGoBack();
  const bottom = inTabs ? 0 : insets.bottom;
  return (
    // Padding on Android too: drawn edge to edge, its window no longer shrinks for the keyboard.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} className="flex-1 bg-page">
      <View className="bg-primary" style={{ paddingTop: insets.top }}>
        <View
          className={`min-h-14 w-full max-w-column flex-row items-center gap-1 self-center pr-2 ${hasBack ? 'pl-1' : 'pl-4'}`}
        >
          {hasBack && (
            <IconButton icon="arrow-back" tone="card" label={t('common.back')} onPress={navigation.goBack} />
          )}
          <View className={`flex-1 justify-center self-stretch ${subtitle ? 'py-3' : 'py-1'}`}>
            <Text role="heading" variant={subtitle ? 'greeting' : 'title'} tone="card" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="label" tone="tint">
                {subtitle}
              </Text>
            )}
            <Toast />
          </View>
          {actions}
        </View>
      </View>
      {banner}
      <View className="w-full max-w-column flex-1 self-center">{children}</View>
      <View
        className={footer && !inTabs ? 'border-t border-hairline bg-card' : 'bg-page'}
        style={{ paddingBottom: bottom }}
      >
        {!!footer && <View className="w-full max-w-column gap-2 self-center px-4 py-2">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
