// Loading, empty and failed are three different things, and a failed read never looks like an empty one.
import { RefusedCall } from '@traffic/contract/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { Read } from '@/hooks/use-read';
import { usePalette } from '@/hooks/use-theme';
import { failureMessage } from '@/services/api/call';
import { Button } from './button';
import { IconDisc, type IconName } from './icon';
import { usePageStyles } from './styles/page.styles';
import { Text } from './text';

export interface EmptyProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function Empty({ icon, tone, title, hint, children }: EmptyProps) {
  return (
    <View style={usePageStyles().state}>
      <IconDisc name={icon} tone={tone} />
      <Text variant="title" centered>
        {title}
      </Text>
      {hint ? (
        <Text variant="secondary" centered>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={usePageStyles().state}>
      <ActivityIndicator color={palette.accent} aria-label={t('loading')} />
    </View>
  );
}

export function Failed({ read }: { read: Read<unknown> }) {
  const { t } = useTranslation();
  return (
    <Empty icon="cloud-offline-outline" tone="danger" title={t('loadFailed')} hint={failureMessage(read.error)}>
      <Button variant="outline" label={t('tryAgain')} onPress={() => read.refetch()} />
    </Empty>
  );
}

/** Shows its children once the read has data. Data that could not be refreshed stays, unless the record is gone. */
export function Loaded<Data>({ read, children }: { read: Read<Data>; children(data: Data): ReactNode }) {
  const gone = read.error instanceof RefusedCall && read.error.status === 404;
  if (read.data !== undefined && !gone) return children(read.data);
  return read.error ? <Failed read={read} /> : <Loading />;
}
