import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../../components/index.ts';
import { useBuzz } from '../../../hooks/useBuzz.ts';
import { useWords } from '../../../i18n/useWords.ts';

const ERASE = '<';
const TALL = ['123', '456', '789', '.0<'];
/** One row less, so that the fields stay in view on a short phone. */
const SHORT = ['123<', '456.', '7890'];
const MOST_CHARACTERS = 9;

export type Typing = (text: string) => string;

function typing(key: string): Typing {
  return (text) => {
    if (key === ERASE) return text.slice(0, -1);
    if (text.length >= MOST_CHARACTERS) return text;
    if (/\d/.test(key)) return text === '0' ? key : text + key;
    return /[.,]/.test(text) ? text : (text || '0') + key;
  };
}

export const Keypad = memo(function Keypad({
  short,
  onType,
}: {
  short: boolean;
  onType(change: Typing): void;
}): ReactElement {
  const { t, format } = useWords();
  const buzz = useBuzz();
  return (
    <View className="gap-1.5">
      {(short ? SHORT : TALL).map((row) => (
        <View key={row} className="flex-row gap-1.5">
          {[...row.replace('.', format.decimalSign)].map((key) => (
            <Pressable
              key={key}
              role="button"
              aria-label={key === ERASE ? t('production.erase') : key}
              onPressIn={() => buzz('key')}
              onPress={() => onType(typing(key))}
              onLongPress={key === ERASE ? () => onType(() => '') : undefined}
              className="h-14 flex-1 items-center justify-center rounded-button bg-key active:bg-tint-border"
            >
              {key === ERASE ? (
                <Icon name="backspace-outline" size={26} tone="ink" />
              ) : (
                <Text variant="greeting" selectable={false}>
                  {key}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
});
