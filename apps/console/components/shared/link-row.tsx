import { RecordRow, type RecordRowProps } from './card';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** A row of a card that leads somewhere. */
export function LinkRow({ onPress, disabled, ...row }: RecordRowProps & { onPress(): unknown; disabled?: boolean }) {
  const label = [row.title, row.subtitle, row.badge?.label].filter(Boolean).join(', ');
  return (
    <Touchable label={label} hitSlop={4} disabled={disabled} onPress={() => onPress()}>
      <RecordRow trailing={<Icon name="chevron-forward" size={16} tone="quiet" />} {...row} />
    </Touchable>
  );
}
