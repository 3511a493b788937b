import { deviceEndpoints, type DeviceCommand } from '@traffic/contract/devices';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, Loaded, Row, Text } from '@/components/shared';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePagedRead } from '@/hooks/use-read';

const tones: Record<DeviceCommand['outcome'], Tone> = { accepted: 'good', refused: 'danger', unanswered: 'quiet' };

export function CommandHistory({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation(['devices', 'common']);
  const format = useFormat();
  const read = usePagedRead(deviceEndpoints.commands, { params: { id: deviceId }, query: { limit: 6 } });
  return (
    <Card label={t('commands.title')}>
      <Loaded read={read}>
        {(commands) =>
          commands.length === 0 ? (
            <Text variant="secondary">{t('commands.none')}</Text>
          ) : (
            commands.map(({ id, summary, sentAt, outcome, reason }) => (
              <Row key={id} accessible>
                <Column grow gap={0}>
                  <Text variant="strong">{format.phrase(summary)}</Text>
                  <Text variant="secondary">
                    {[format.dateTime(sentAt), reason && format.phrase(reason)].filter(Boolean).join(' · ')}
                  </Text>
                </Column>
                <Badge label={t(`commands.${outcome}`)} tone={tones[outcome]} />
              </Row>
            ))
          )
        }
      </Loaded>
      {read.loadMore && <Button variant="link" label={t('common:showMore')} needsServer onPress={read.loadMore} />}
    </Card>
  );
}
