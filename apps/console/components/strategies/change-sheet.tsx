// The four strategies side by side, and the parameters of the chosen one. Choosing sends nothing to the street.
import { parameterRules, strategyEndpoints, strategyParamsSchema } from '@traffic/contract/strategies';
import type { StrategyBoard, StrategyOption } from '@traffic/contract/strategies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, Column, Row, Sheet, TextField } from '@/components/shared';
import { useIncidentAction, type IncidentSheetProps } from '@/hooks/use-incident';
import { useIsDesk } from '@/hooks/use-theme';
import { useZodForm } from '@/hooks/use-zod-form';
import { EffectNote } from './effect-note';
import { OptionCard } from './option-card';

const GREEN_SHIFTS_SEC = [4, 6, 12, 18, 24];

const numbered = (values: number[]) => values.map((value) => ({ value, label: String(value) }));

function limitsBetween({ min, max }: { min: number; max: number }): number[] {
  const { step } = parameterRules.limitKmh;
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

interface ChangeSheetProps extends IncidentSheetProps {
  board: StrategyBoard;
  /** Selected when the sheet opens, in place of the one on offer. */
  first?: StrategyOption['type'];
}

export function ChangeSheet({ board, first, ...sheet }: ChangeSheetProps) {
  const { t } = useTranslation('incidents');
  const Options = useIsDesk() ? Row : Column;
  const [type, setType] = useState(first ?? board.offered ?? board.actions.find(({ endedAt }) => !endedAt)?.type);
  const { proposal, edits } = board.options.find((option) => option.type === type) ?? {};
  const form = useZodForm(strategyParamsSchema, proposal?.params ?? {});
  const { dirtyFields, isDirty } = form.formState;
  const change = useIncidentAction(strategyEndpoints.change, sheet);

  function select(option: StrategyOption) {
    setType(option.type);
    form.reset(option.proposal?.params);
  }
  // Whatever the operator has not fixed goes on following the queue.
  const submit = form.handleSubmit((values) => {
    const fixed = Object.entries(values).filter(([name]) => name in dirtyFields || name in (edits ?? {}));
    return type && change.send({ type, params: Object.fromEntries(fixed) });
  });

  return (
    <Sheet
      open
      wide
      title={t('strategy.change')}
      onClose={sheet.onClose}
      dirty={isDirty}
      actions={<Button label={t('strategy.use')} action={change} disabled={!proposal} onPress={submit} />}
    >
      <Options role="radiogroup" aria-label={t('strategy.options')} gap={10} style={{ alignItems: 'stretch' }}>
        {board.options.map((option) => (
          <OptionCard
            key={option.type}
            option={option}
            suggested={option.type === board.suggested}
            selected={option.type === type}
            onSelect={() => select(option)}
          />
        ))}
      </Options>
      {proposal && <EffectNote effect={proposal.effect} />}
      {proposal?.limitRangeKmh && (
        <ChoiceField
          control={form.control}
          name="limitKmh"
          label={t('strategy.limit')}
          options={numbered(limitsBetween(proposal.limitRangeKmh))}
        />
      )}
      {proposal?.params.signText !== undefined && (
        <TextField
          control={form.control}
          name="signText"
          label={t('strategy.signText')}
          maxLength={parameterRules.signTextLength}
          autoCapitalize="characters"
        />
      )}
      {proposal?.params.greenShiftSec !== undefined && (
        <ChoiceField
          control={form.control}
          name="greenShiftSec"
          label={t('strategy.greenShift')}
          options={numbered(GREEN_SHIFTS_SEC)}
        />
      )}
    </Sheet>
  );
}
