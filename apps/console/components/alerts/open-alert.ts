import type { OperatorAlert } from '@traffic/contract/alerts';
import { go } from '@/hooks/use-go';

const screenOf = { incident: 'Incident', junction: 'Junction', device: 'Device' } as const;

export const openAlert = ({ refKind, refId }: OperatorAlert): void => go(screenOf[refKind], { id: refId });
