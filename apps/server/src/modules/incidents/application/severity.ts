// Whose word on severity counts. A detector never undoes a person's, but it may still say that things have got worse.
import type { IncidentEdit, Ledger } from './ledger';

type Speaker = 'detection' | 'detector';

export function severityJudge(ledger: Ledger) {
  const lastSaid = new Map<string, Partial<Record<Speaker, number>>>();
  ledger.events.on('changed', ({ id, closedAt }) => closedAt && lastSaid.delete(id));

  /** Returns the incident's severity after the news. */
  return (edit: IncidentEdit, speaker: Speaker, news: { severity: number; looksCleared?: boolean }): number => {
    const { id, severity, overruledSeverity } = edit.incident;
    const said = { ...lastSaid.get(id), [speaker]: news.severity };
    lastSaid.set(id, said);
    if (overruledSeverity === null) return news.looksCleared ? severity : news.severity;
    // Once the detectors have come round to a lowered severity, a new rise is news and not the old opinion.
    if (severity < overruledSeverity && Math.max(...Object.values(said)) <= severity) {
      edit.set({ overruledSeverity: severity, alertedSeverity: severity });
    }
    return news.severity > overruledSeverity ? Math.max(severity, news.severity) : severity;
  };
}
