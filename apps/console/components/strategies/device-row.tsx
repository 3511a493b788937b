import type { DeviceChange } from '@traffic/contract/strategies';
import { RecordRow, type BadgeProps } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { deviceIcons } from '@/utils/device-look';

/** A device with its before and after. */
export function DeviceChangeRow({ device, badge }: { device: DeviceChange; badge: BadgeProps }) {
  const { kind, name, change, online } = device;
  return (
    <RecordRow
      icon={deviceIcons[kind]}
      tone={online ? 'accent' : 'quiet'}
      title={name}
      subtitle={useFormat().phrase(change)}
      badge={badge}
    />
  );
}
