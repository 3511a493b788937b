import { Notice } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import type { PlanForm } from '@/hooks/use-plan-form';

export function PlanProblems({ problems }: Pick<PlanForm, 'problems'>) {
  const format = useFormat();
  return problems.map(({ field, phrase }) => (
    <Notice key={field + phrase.en} tone="danger" icon="warning-outline" text={format.phrase(phrase)} />
  ));
}
