import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Remote } from '../hooks/useRemote.ts';
import { useWords, type Words } from '../i18n/useWords.ts';
import type { Failure } from '../store/failure.ts';
import { Button } from './Button.tsx';
import { Card } from './Card.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Notice } from './Notice.tsx';
import { Text } from './Text.tsx';

interface EmptyProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-4">
      <View className="mb-1 h-20 w-20 items-center justify-center rounded-full border border-tint-border bg-tint">
        <Icon name={icon} size={40} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="label" tone="muted" className="text-center">
        {message}
      </Text>
      {!!children && <View className="mt-2 w-full max-w-sm gap-2">{children}</View>}
    </View>
  );
}

function Skeleton(): ReactElement {
  const { t } = useWords();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {[0, 1].map((card) => (
        <Card key={card}>
          <View className="h-5 w-2/5 rounded-input bg-hairline" />
          <View className="h-12 rounded-input bg-key" />
          <View className="h-12 rounded-input bg-key" />
        </Card>
      ))}
    </View>
  );
}

function causeOf({ t }: Words, failure: Failure): string {
  return failure.kind === 'refused' ? failure.message : t(`common.failure.${failure.kind}`);
}

export function FailureNotice({ failure }: { failure: Failure | undefined }): ReactElement | null {
  const words = useWords();
  return failure ? <Notice tone="error" title={causeOf(words, failure)} /> : null;
}

/** Stands in for server data that is not there: a skeleton, or the cause and Retry. */
export function Awaiting({
  read,
  offlineMessage,
}: {
  read: Omit<Remote<unknown>, 'data'>;
  offlineMessage: string;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  if (!read.failure) return <Skeleton />;
  const retry = <Button kind="secondary" icon="refresh" label={t('common.retry')} onPress={read.refetch} />;
  return read.failure.kind === 'offline' ? (
    <EmptyState icon="cloud-offline-outline" title={t('common.needsConnection')} message={offlineMessage}>
      {retry}
    </EmptyState>
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={causeOf(words, read.failure)}
    >
      {retry}
    </EmptyState>
  );
}

/** Marks server data that could not be refreshed with the time at which it was read. */
export function StaleNotice({
  read,
}: {
  read: Omit<Remote<unknown>, 'data'> & { readAt: number | undefined };
}): ReactElement | null {
  const { t, format } = useWords();
  if (!read.failure || !read.readAt) return null;
  return (
    <Notice
      icon="time-outline"
      title={t('common.stale')}
      detail={t('common.staleSince', { moment: format.moment(read.readAt) })}
      onPress={read.refetch}
    />
  );
}
