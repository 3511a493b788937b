import type { Proposal, StrategyBoard } from '@traffic/contract/strategies';

/** The suggestion follows severity alone. Where it will not help, this is the proposal that should help most. */
export function betterThanOffer({ options, offered }: StrategyBoard): Proposal | undefined {
  const helping = options.flatMap(({ proposal }) => (proposal?.effect.verdict === 'helps' ? [proposal] : []));
  if (helping.some(({ type }) => type === offered)) return undefined;
  return helping.sort((a, b) => b.effect.delaySavedVehMin - a.effect.delaySavedVehMin)[0];
}
