// An incident's strategies: the one in force, the one on offer, and the sheets that act on them.
import type { StrategyAction, StrategyBoard } from '@traffic/contract/strategies';
import { useState } from 'react';
import { betterThanOffer } from '@/utils/better-strategy';
import { ApplySheet } from './apply-sheet';
import { ChangeSheet } from './change-sheet';
import { EndSheet, RejectSheet, type StrategySheet } from './decision-sheets';
import { OfferCard } from './offer-card';
import { RunningCard } from './running-card';

interface StrategySectionProps {
  id: string;
  version: number;
  board: StrategyBoard;
  canAct: boolean;
}

export function StrategySection({ id, version, board, canAct }: StrategySectionProps) {
  const offer = board.options.find(({ type }) => type === board.offered)?.proposal ?? undefined;
  // A sheet keeps the proposal that it was opened on, even if the offer then changes or goes.
  const [opened, setOpened] = useState<{ sheet: StrategySheet; proposal: typeof offer }>();
  const open = canAct ? (sheet: StrategySheet) => setOpened({ sheet, proposal: offer }) : undefined;
  const sheet = { id, version, onClose: () => setOpened(undefined) };

  const applied = board.actions.filter(({ state }) => state !== 'rejected');
  const isClosed = board.options.length === 0;
  const stillMatters = ({ state, devices }: StrategyAction) =>
    isClosed || state === 'failed' || devices.some(({ progress }) => progress === 'revert_pending');
  const shown = applied.filter((action, index) => !action.endedAt || (index === 0 && stillMatters(action)));
  const inForce = applied.some(({ endedAt }) => !endedAt);

  return (
    <>
      {shown.map((action) => (
        <RunningCard key={action.id} action={action} onOpen={open} />
      ))}
      {!isClosed && (offer || !inForce) && (
        <OfferCard board={board} proposal={offer} replacing={inForce} onOpen={open} />
      )}

      {opened?.sheet === 'apply' && opened.proposal && (
        <ApplySheet
          {...sheet}
          proposal={opened.proposal}
          latest={offer}
          replacing={inForce}
          onShowLatest={() => open?.('apply')}
          key={opened.proposal.fingerprint}
        />
      )}
      {opened?.sheet === 'reject' && opened.proposal && <RejectSheet {...sheet} type={opened.proposal.type} />}
      {opened?.sheet === 'change' && <ChangeSheet {...sheet} board={board} />}
      {opened?.sheet === 'compare' && <ChangeSheet {...sheet} board={board} first={betterThanOffer(board)?.type} />}
      {opened?.sheet === 'end' && <EndSheet {...sheet} />}
    </>
  );
}
