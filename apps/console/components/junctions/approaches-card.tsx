import type { JunctionDetail, JunctionLive } from '@traffic/contract/junctions';
import { approachLabel } from '@traffic/core/graph';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-theme';
import { planInUse } from '@/utils/junction-look';
import { lampColour } from './junction-diagram';
import { useJunctionStyles } from './styles/junction.styles';

/** The diagram in words, so that no lamp is told by colour alone, and the crossings, which it does not show. */
export function ApproachesCard({ junction, live }: { junction: JunctionDetail; live?: JunctionLive }) {
  const { t } = useTranslation('junctions');
  const [format, palette, styles] = [useFormat(), usePalette(), useJunctionStyles()];
  const approaches = junction.approaches.map((approach, index) => ({
    title: `${index + 1} · ${format.phrase(approachLabel(approach))}`,
    lamp: live?.approaches[index]?.lamp,
    queue: live?.approaches[index]?.queue,
  }));
  const crossings = planInUse(junction).plan.groups.flatMap(({ kind, name }, group) =>
    kind === 'pedestrian' ? [{ title: `${name} · ${t('crossing')}`, lamp: live?.lamps[group], queue: null }] : [],
  );
  return (
    <Card label={t('approaches')}>
      {[...approaches, ...crossings].map(({ title, lamp, queue }, index) => (
        <Row key={index} gap={10} accessible>
          <View style={[styles.lamp, { backgroundColor: lampColour(palette, lamp) }]} />
          <Column grow gap={0}>
            <Text variant="strong">{title}</Text>
            <Text variant="secondary">
              {[t(`lamps.${lamp ?? 'unknown'}`), queue != null && t('waiting', { count: queue })]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
