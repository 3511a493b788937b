import type { RoadColour } from '@traffic/core/display';
import type { Tone } from '@/constants/theme';

export const colourTones: Record<RoadColour, Tone> = { green: 'good', amber: 'caution', red: 'danger', grey: 'quiet' };
