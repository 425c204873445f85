import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './States.tsx';

function Crashed({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useWords();
  return (
    <View className="flex-1 bg-page p-4">
      <EmptyState icon="construct-outline" title={t('common.crashTitle')} message={t('common.crashMessage')}>
        <Button label={t('common.crashAction')} onPress={onRestart} />
      </EmptyState>
    </View>
  );
}

export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRestart={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
