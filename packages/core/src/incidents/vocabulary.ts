// The kinds and states of incidents and strategies, and their names for people.
import type { Phrase } from '../text';

export const incidentTypes = ['abandoned', 'accident', 'roadworks', 'other'] as const;
export type IncidentType = (typeof incidentTypes)[number];

export const incidentStatuses = ['detected', 'acknowledged', 'mitigating', 'resolved', 'false_alarm'] as const;
export type IncidentStatus = (typeof incidentStatuses)[number];

/** In the order of the severities, 1 to 4, that suggest them. */
export const strategyTypes = ['vsl', 'alt_route', 'bottleneck', 'corridor'] as const;
export type StrategyType = (typeof strategyTypes)[number];

export const strategyStates = ['proposed', 'applying', 'active', 'failed', 'rejected', 'ended'] as const;
export type StrategyState = (typeof strategyStates)[number];

export const incidentTypeNames: Record<IncidentType, Phrase> = {
  abandoned: { en: 'Abandoned vehicle', tr: 'Terk edilmiş araç' },
  accident: { en: 'Accident', tr: 'Kaza' },
  roadworks: { en: 'Road works', tr: 'Yol çalışması' },
  other: { en: 'Incident', tr: 'Olay' },
};

export const strategyNames: Record<StrategyType, Phrase> = {
  vsl: { en: 'Variable speed limit', tr: 'Değişken hız sınırı' },
  alt_route: { en: 'Alternative route', tr: 'Alternatif güzergâh' },
  bottleneck: { en: 'Bottleneck management', tr: 'Darboğaz yönetimi' },
  corridor: { en: 'Corridor management', tr: 'Koridor yönetimi' },
};
