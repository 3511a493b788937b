import type { SignalGroup } from '@traffic/core/plans';
import { Chip, FieldFrame, Row } from '@/components/shared';

interface GroupTicksProps {
  label: string;
  groups: SignalGroup[];
  /** A group that is not offered. */
  except?: number;
  isTicked(group: number): boolean;
  onToggle(group: number): void;
}

/** Any number of a plan's signal groups. */
export function GroupTicks({ label, groups, except, isTicked, onToggle }: GroupTicksProps) {
  return (
    <FieldFrame label={label}>
      <Row wrap gap={6} role="group" aria-label={label} style={{ rowGap: 0 }}>
        {groups.map(
          ({ name }, group) =>
            group !== except && (
              <Chip
                key={group}
                role="checkbox"
                label={name}
                selected={isTicked(group)}
                onPress={() => onToggle(group)}
              />
            ),
        )}
      </Row>
    </FieldFrame>
  );
}
