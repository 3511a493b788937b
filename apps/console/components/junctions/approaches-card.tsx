import type { JunctionDetail, JunctionLive } from '@traffic/contract/junctions';
import { approachLabel } from '@traffic/core/graph';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-theme';
import { lampColour } from './junction-diagram';
import { useJunctionStyles } from './styles/junction.styles';

/** The diagram in words, so that no lamp is told by colour alone. */
export function ApproachesCard({
  approaches,
  live,
}: {
  approaches: JunctionDetail['approaches'];
  live?: JunctionLive;
}) {
  const { t } = useTranslation('junctions');
  const [format, palette, styles] = [useFormat(), usePalette(), useJunctionStyles()];
  return (
    <Card label={t('approaches')}>
      {approaches.map((approach, index) => {
        const { lamp, queue } = live?.approaches[index] ?? {};
        const facts = [t(`lamps.${lamp ?? 'unknown'}`), queue == null ? '' : t('waiting', { count: queue })];
        return (
          <Row key={index} gap={10} accessible>
            <View style={[styles.lamp, { backgroundColor: lampColour(palette, lamp) }]} />
            <Column grow gap={0}>
              <Text variant="strong">{`${index + 1} · ${format.phrase(approachLabel(approach))}`}</Text>
              <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
