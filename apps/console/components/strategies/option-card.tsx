// One of the four strategies, for comparing them.
import type { StrategyOption } from '@traffic/contract/strategies';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, Row, Text, Touchable } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useIsDesk } from '@/hooks/use-theme';
import { effectTones, strategyIcons } from '@/utils/incident-look';
import { useOptionStyles } from './styles/option.styles';

interface OptionCardProps {
  option: StrategyOption;
  suggested: boolean;
  selected: boolean;
  onSelect(): void;
}

export function OptionCard({
  option: { type, proposal, unavailable },
  suggested,
  selected,
  onSelect,
}: OptionCardProps) {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  const styles = useOptionStyles();
  const column = useIsDesk() && styles.column;
  const name = t(`strategy.names.${type}`);
  const text = format.phrase(proposal?.sentence ?? unavailable!);

  const card = (
    <Card emphasised={selected} style={[styles.fill, !proposal && styles.unavailable]}>
      <Row>
        <Icon name={strategyIcons[type]} tone={proposal ? 'accent' : 'quiet'} />
        <Text variant="title" tone={proposal ? 'text' : 'quiet'} style={styles.column}>
          {name}
        </Text>
        {proposal && <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} tone="accent" />}
      </Row>
      <Text variant={proposal ? 'body' : 'secondary'} style={styles.fill}>
        {text}
      </Text>
      <Row wrap gap={6}>
        {suggested && <Badge label={t('strategy.suggestedBadge')} tone="info" />}
        {proposal ? (
          <>
            <Badge
              label={t(`strategy.verdicts.${proposal.effect.verdict}`)}
              tone={effectTones[proposal.effect.verdict]}
            />
            <Text variant="secondary">{t('strategy.devices', { count: proposal.devices.length })}</Text>
          </>
        ) : (
          <Badge label={t('strategy.unavailable')} tone="quiet" />
        )}
      </Row>
    </Card>
  );

  // Not a disabled control, whose dimming would make the reason hard to read.
  if (!proposal) return <View style={column}>{card}</View>;
  return (
    <Touchable role="radio" label={`${name}. ${text}`} aria-checked={selected} onPress={onSelect} style={column}>
      {card}
    </Touchable>
  );
}
