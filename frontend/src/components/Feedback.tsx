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
  /** Ends what was told, unless it came with this very change of screen. */
  moveOn(): void;
}

const FeedbackContext = createContext<Feedback | null>(null);
const ToastContext = createContext<string | undefined>(undefined);
const TOAST_MS = 3000;
const ARRIVAL_MS = 700;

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

/** Takes the place of a screen's title for a moment, where it hides no field or key. */
export function Toast(): ReactElement | null {
  const message = useContext(ToastContext);
  if (!message) return null;
  return (
    <View className="absolute inset-0 justify-center bg-primary">
      <View role="status" className="min-h-11 flex-row items-center gap-2 rounded-button bg-card px-3">
        <Icon name="checkmark-circle" />
        <Text variant="labelStrong" tone="primary" numberOfLines={2} className="flex-1">
          {message}
        </Text>
      </View>
    </View>
  );
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [asked, setAsked] = useState<{ question: Question; answer(yes: boolean): void }>();
  const [told, setTold] = useState<{ message: string; at: number }>();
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
      tell: (message) => setTold({ message, at: Date.now() }),
      moveOn() {
        const now = Date.now();
        setTold((last) => (last && now - last.at < ARRIVAL_MS ? last : undefined));
      },
    }),
    [],
  );
  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={told?.message}>{children}</ToastContext>
      {asked && <Confirmation question={asked.question} onAnswer={asked.answer} />}
    </FeedbackContext>
  );
}
