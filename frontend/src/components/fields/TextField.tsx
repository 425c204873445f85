import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { colors } from '../../theme/tokens.ts';
import { IconButton } from '../Button.tsx';
import { Text } from '../Text.tsx';
import { FieldFrame, type FieldProps } from './FieldFrame.tsx';

const PLAIN = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill for each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  note: { multiline: true },
  email: { ...PLAIN, inputMode: 'email', autoComplete: 'email' },
  password: { ...PLAIN, autoComplete: 'current-password' },
  newPassword: { ...PLAIN, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  registration: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  /** Large, and without the phone's keyboard: the screen has its own keypad. */
  weight: { ...PLAIN, inputMode: 'none', autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export interface Focusable {
  focus(): void;
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onFocus' | 'onBlur'> {
  kind?: keyof typeof KINDS;
  /** Shows the field as the one being typed in, whether or not it has the focus. */
  active?: boolean;
  onChange(text: string): void;
  onFocusChange?: (focused: boolean) => void;
  ref?: Ref<Focusable>;
}

export function TextField({
  label,
  error,
  hint,
  kind = 'text',
  active,
  onChange,
  onFocusChange,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useWords();
  const field = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const focus = (): void => field.current?.focus();
  useImperativeHandle(ref, () => ({ focus }), []);
  const secret = kind === 'password' || kind === 'newPassword';
  const lit = active ?? focused;
  const restingTone = lit ? 'primary' : 'muted';

  function changeFocus(next: boolean): void {
    setFocused(next);
    onFocusChange?.(next);
  }

  return (
    <FieldFrame error={error} hint={hint} active={lit}>
      <View className={`flex-row items-center ${input.readOnly ? 'bg-page' : 'bg-card'}`}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={focus}
          className="min-h-12 flex-1 justify-center px-2.5 py-1"
        >
          <Text aria-hidden variant={lit ? 'captionStrong' : 'caption'} tone={error ? 'error' : restingTone}>
            {label}
          </Text>
          <TextInput
            ref={field}
            aria-label={label}
            secureTextEntry={secret && !revealed}
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={kind === 'weight' ? 1 : 1.5}
            onChangeText={onChange}
            onFocus={() => changeFocus(true)}
            onBlur={() => changeFocus(false)}
            className={`p-0 text-ink ${kind === 'weight' ? 'h-10 font-bold text-display' : 'font-semibold text-body'}`}
            {...KINDS[kind]}
            {...input}
          />
        </Pressable>
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            tone="muted"
            label={t(revealed ? 'common.hide' : 'common.show')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
