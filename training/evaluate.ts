// Runs the model and the tracker on cities that were kept out of training, to choose the threshold.
import { modelledCauses, Tracker, type DetectorModel, type TrackedQueue } from '@traffic/core/detection';
import type { Random } from '@traffic/core/random';
import { MINUTES_PER_DAY } from '@traffic/core/time';
import { play, type LabelledCity, type Moment } from './playback';
import { inventProvider, type Provider } from './probes';
import type { TrueIncident } from './truth';

const DEADLINE_MIN = 15;
const TAIL_MIN = 30;
const THRESHOLDS = [1.25, 1.5, 1.75, 2, 2.25, 2.5, 3];
const MAX_FALSE_PER_100_KM_DAY = 3;

interface Finding {
  incident: TrueIncident;
  found: boolean;
  hit?: { minutes: number; typeRight: boolean };
}

/** The outcome of one threshold. */
class Trial {
  private readonly findings: Finding[] = [];
  private falseAlarms = 0;
  private duplicates = 0;
  private kmMinutes = 0;
  private today: Finding[] = [];

  constructor(readonly threshold: number) {}

  beginDay(incidents: TrueIncident[]): void {
    this.today = incidents.map((incident) => ({ incident, found: false }));
    this.findings.push(...this.today);
  }

  addMinute(lengthKm: number, nowMin: number, raised: TrackedQueue[]): void {
    this.kmMinutes += lengthKm;
    for (const { segments, type } of raised) {
      const near = this.today.filter(({ incident: { startMin, endMin, zone, wake } }) => {
        return nowMin > startMin && nowMin <= endMin + TAIL_MIN && (zone.has(segments[0]!) || wake.has(segments[0]!));
      });
      const inZone = near.filter(({ incident }) => incident.zone.has(segments[0]!));
      const first = inZone.find(({ hit, incident }) => !hit && nowMin <= incident.startMin + DEADLINE_MIN);
      const finding =
        first ?? inZone.find(({ found }) => !found) ?? inZone[0] ?? near.find(({ found }) => found) ?? near[0];
      if (first) first.hit = { minutes: nowMin - first.incident.startMin, typeRight: type === first.incident.type };
      else if (finding?.found) this.duplicates++;
      if (finding) finding.found = true;
      else this.falseAlarms++;
    }
  }

  summary() {
    const share = (part: unknown[], whole: unknown[]) => Number((part.length / Math.max(1, whole.length)).toFixed(3));
    const hitsOf = (findings: Finding[]) => findings.flatMap(({ hit }) => hit ?? []);
    const hitShare = (findings: Finding[]) => share(hitsOf(findings), findings);
    const hits = hitsOf(this.findings);
    const minutes = hits.map((hit) => hit.minutes).sort((a, b) => a - b);
    const byType = modelledCauses.map((type) => [
      type,
      hitShare(this.findings.filter(({ incident }) => incident.type === type)),
    ]);
    return {
      threshold: this.threshold,
      disturbing: hitShare(this.findings.filter(({ incident }) => incident.disturbs)),
      all: hitShare(this.findings),
      ...(Object.fromEntries(byType) as Record<(typeof modelledCauses)[number], number>),
      medianMin: Number(minutes[minutes.length >> 1]?.toFixed(1)),
      falsePer100KmDay: Number(((this.falseAlarms * 100 * MINUTES_PER_DAY) / this.kmMinutes).toFixed(2)),
      duplicates: Number((this.duplicates / this.findings.filter(({ found }) => found).length).toFixed(3)),
      typeRight: share(
        hits.filter(({ typeRight }) => typeRight),
        hits,
      ),
    };
  }
}

/** Plays one city under one provider to every trial. The trials must be in rising order of threshold. */
function runTrials(
  trials: Trial[],
  model: Omit<DetectorModel, 'threshold'>,
  city: LabelledCity,
  provider: Provider,
  random: Random,
) {
  const lengthKm = city.map.lengthsM.reduce((sum, lengthM) => sum + lengthM) / 1000;
  const trackers = trials.map(({ threshold }) => new Tracker({ ...model, threshold }));
  let last: Moment | undefined;
  for (const moment of play(city, provider, { warm: true, squeezed: false }, random)) {
    const suspects = trackers[0]!.findSuspects(moment.scene);
    trackers.forEach((tracker, index) => {
      if (moment.dayNumber !== last?.dayNumber) {
        trials[index]!.beginDay(moment.incidents);
        tracker.tracks.clear();
      }
      const known = new Set(tracker.tracks.keys());
      tracker.advance(moment.scene, suspects);
      const raised = [...tracker.tracks.values()].map(({ queue }) => queue).filter(({ id }) => !known.has(id));
      trials[index]!.addMinute(lengthKm, moment.nowMin, raised);
    });
    last = moment;
  }
}

/** The lowest threshold that keeps the false alarms of these cities within the limit. Prints what each would give. */
export function chooseThreshold(
  trees: Omit<DetectorModel, 'threshold'>,
  cities: LabelledCity[],
  feeds: number,
  random: Random,
): number {
  const trials = THRESHOLDS.map((threshold) => new Trial(threshold));
  for (const city of cities) {
    for (let feed = 0; feed < feeds; feed++) {
      runTrials(
        trials,
        trees,
        city,
        { ...inventProvider((feed + random.next()) / feeds, random), everyMin: 1 },
        random,
      );
    }
  }
  const summaries = trials.map((trial) => trial.summary());
  console.table(summaries);
  const chosen = summaries.find(({ falsePer100KmDay }) => falsePer100KmDay <= MAX_FALSE_PER_100_KM_DAY);
  return (chosen ?? summaries.at(-1)!).threshold;
}
