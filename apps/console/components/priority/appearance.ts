import type { PriorityCall, PriorityEvent, VehicleKind } from '@traffic/contract/priority';
import type { IconName } from '@/components/shared';
import type { Tone } from '@/constants/theme';

export const vehicleIcons: Record<VehicleKind, IconName> = {
  ambulance: 'medkit-outline',
  fire: 'flame-outline',
  police: 'shield-outline',
  other: 'car-outline',
};

export const callTones: Record<PriorityCall['state'], Tone> = {
  queued: 'caution',
  requested: 'priority',
  granted: 'priority',
  green: 'priority',
};

export const outcomeTones: Record<NonNullable<PriorityEvent['outcome']> | 'waiting' | 'withdrawn', Tone> = {
  granted: 'good',
  denied: 'danger',
  timeout: 'caution',
  waiting: 'priority',
  withdrawn: 'quiet',
};
