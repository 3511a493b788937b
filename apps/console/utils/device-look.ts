import type { Device, DeviceKind } from '@traffic/contract/devices';
import { t } from 'i18next';
import type { BadgeProps, IconName } from '@/components/shared';

export const deviceIcons: Record<DeviceKind, IconName> = {
  controller: 'git-network-outline',
  speed_sign: 'speedometer-outline',
  message_sign: 'chatbox-ellipses-outline',
  sensor: 'videocam-outline',
};

export function deviceBadge({ link, faults, revertPending }: Device): BadgeProps {
  if (faults.length > 0) return { label: t('devices:badges.fault'), tone: 'danger' };
  if (revertPending) return { label: t('devices:badges.revert_pending'), tone: 'caution' };
  return {
    label: t(`devices:badges.${link}`),
    tone: link === 'online' ? 'good' : link === 'no_contact' ? 'caution' : 'quiet',
  };
}
