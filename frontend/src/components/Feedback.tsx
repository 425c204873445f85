import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n/useWords.ts';
import { Button } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

interface Question {
  title: string;
  /** What will happen. */
  message: string;
  action: string;
  cancel?: string;
  danger?: boolean;
}

interface Feedback {
  confirm(question: Question): Promise<boolean>;
  /** Says briefly that something worked. */
  tell(message: string): void;
}

const FeedbackContext = createContext<Feedback | null>(null);
const TOAST_MS = 3000;

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('There is no FeedbackProvider above this component.');
  return feedback;
}

function Confirmation({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(yes: boolean): void;
}): ReactElement {
  const { t } = useWords();
  return (
    <Sheet title={question.title} onClose={() => onAnswer(false)}>
      <Text tone="muted-strong" className="pb-1">
        {question.message}
      </Text>
      <Button
        kind={question.danger ? 'danger' : 'primary'}
        label={question.action}
        onPress={() => onAnswer(true)}
      />
      <Button
        kind="secondary"
        label={question.cancel ?? t('common.cancel')}
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}

/** Lies over the title, where it hides no field or key, and lets taps through. */
function Toast({ message }: { message: string }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-12 items-center" style={{ top: top + 6, pointerEvents: 'none' }}>
      <View
        role="status"
        className="min-h-11 w-full max-w-md flex-row items-center gap-2 rounded-button bg-ink px-3 py-2"
      >
        <Icon name="checkmark-circle" tone="tint" />
        <Text variant="labelStrong" tone="card" className="flex-1">
          {message}
        </Text>
      </View>
    </View>
  );
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [asked, setAsked] = useState<{ question: Question; answer(yes: boolean): void }>();
  const [told, setTold] = useState<{ message: string }>();
  useEffect(() => {
    if (!told) return undefined;
    AccessibilityInfo.announceForAccessibility(told.message);
    const timer = setTimeout(() => setTold(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [told]);
  const feedback = useMemo(
    (): Feedback => ({
      confirm(question) {
        Keyboard.dismiss();
        return new Promise<boolean>((answer) => setAsked({ question, answer })).finally(() =>
          setAsked(undefined),
        );
      },
      tell: (message) => setTold({ message }),
    }),
    [],
  );
  return (
    <FeedbackContext value={feedback}>
      {children}
      {told && <Toast message={told.message} />}
      {asked && <Confirmation question={asked.question} onAnswer={asked.answer} />}
    </FeedbackContext>
  );
}
