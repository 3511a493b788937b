// The strategy on offer, or why there is none.
import type { Proposal, StrategyBoard } from '@traffic/contract/strategies';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { betterThanOffer } from '@/utils/better-strategy';
import type { StrategySheet } from './decision-sheets';
import { EffectNote } from './effect-note';

interface OfferCardProps {
  board: StrategyBoard;
  proposal: Proposal | undefined;
  /** Another strategy is in force. */
  replacing: boolean;
  /** Undefined for someone who may only look. */
  onOpen?(sheet: StrategySheet): void;
}

export function OfferCard({ board, proposal, replacing, onOpen }: OfferCardProps) {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  const { suggested, chosenBy, rejection, options } = board;
  const obstacle =
    chosenBy || replacing || rejection ? null : options.find(({ type }) => type === suggested)?.unavailable;
  const label = chosenBy
    ? t('strategy.chosen', { name: chosenBy })
    : t(replacing ? 'strategy.update' : obstacle && proposal ? 'strategy.instead' : 'strategy.suggested');
  const better = !chosenBy && !replacing && betterThanOffer(board);
  const change = onOpen && (
    <Button variant="link" label={t('strategy.change')} needsServer onPress={() => onOpen('change')} />
  );

  return (
    <Card label={label} aside={change} emphasised={Boolean(proposal) && !replacing}>
      {obstacle && (
        <Notice
          text={t('strategy.cannotWork', {
            strategy: t(`strategy.names.${suggested}`),
            reason: format.phrase(obstacle),
          })}
        />
      )}
      {rejection && (
        <Text tone="quiet">
          {t('strategy.rejectedBy', {
            strategy: t(`strategy.names.${rejection.type}`),
            name: rejection.userName,
            reason: rejection.reason,
          })}
        </Text>
      )}
      {!proposal && !rejection && <Text tone="quiet">{t('strategy.noneWorks')}</Text>}
      {proposal && (
        <>
          <Text variant="title">{t(`strategy.names.${proposal.type}`)}</Text>
          <Text>{format.phrase(proposal.sentence)}</Text>
          {proposal.params.signText ? <Text variant="control">{`“${proposal.params.signText}”`}</Text> : null}
          <EffectNote effect={proposal.effect} />
          {better && (
            <Notice
              tone="info"
              icon="trending-down"
              text={t('strategy.better', {
                strategy: t(`strategy.names.${better.type}`),
                saved: better.effect.delaySavedVehMin,
              })}
            >
              {onOpen && (
                <Button variant="link" label={t('strategy.compare')} needsServer onPress={() => onOpen('compare')} />
              )}
            </Notice>
          )}
          {onOpen && (
            <Row>
              <Button
                grow
                needsServer
                variant={replacing ? 'outline' : 'solid'}
                label={t('strategy.apply')}
                onPress={() => onOpen('apply')}
              />
              <Button
                grow
                needsServer
                variant="outline"
                label={t('strategy.reject')}
                onPress={() => onOpen('reject')}
              />
            </Row>
          )}
        </>
      )}
    </Card>
  );
}
