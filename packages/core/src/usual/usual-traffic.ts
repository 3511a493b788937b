// Learns each segment's usual speed, spread and probe count, by time of day and kind of day in the city's zone.
import type { RoadGraph } from '../graph';
import { wallMinuteOf } from '../time';
import { allDayColumns, emptyAllDay, fitAllDayTo, learnAllDay } from './all-day';
import { padded, type MinuteFrame } from './minute-frame';
import { SlotTally } from './slot-tally';
import { SLOT_MIN, slotOf } from './slot-word';
import { UsualView } from './usual-view';

/** A piece of learned state, to be stored under its name. */
export interface LearnedPart {
  name: string;
  bytes: Uint8Array;
}

const SLOT_PART = 'usual-slot-';
const ALL_DAY_PART = 'usual-all-day-';

export class UsualTraffic {
  /** The newest minute that `takeChanges` accounts for. */
  foldedThrough = 0;
  private readonly allDay = emptyAllDay();
  private readonly pages = new Map<number, Uint32Array>();
  private readonly changedSlots = new Set<number>();
  private readonly tally = new SlotTally();
  private tallied?: { halfHour: number; slot: number; minutes: Set<number> };
  private emptyPage = new Uint32Array();

  constructor(
    graph: RoadGraph,
    private readonly timezone: string,
  ) {
    this.setGraph(graph);
  }

  setGraph(graph: RoadGraph): void {
    this.emptyPage = padded(this.emptyPage, graph.segmentCount);
    this.tally.resize(graph.segmentCount);
    fitAllDayTo(this.allDay, graph);
  }

  /** Minutes may come in any order. `skipped` is 1 for each segment whose traffic was not its usual. */
  learn(frame: MinuteFrame, skipped: Uint8Array): void {
    const wallMinute = wallMinuteOf(frame.minute, this.timezone);
    const halfHour = Math.floor(wallMinute / SLOT_MIN);
    if (this.tallied?.halfHour !== halfHour) this.fold();
    this.tallied ??= { halfHour, slot: slotOf(wallMinute), minutes: new Set() };
    if (this.tallied.minutes.has(frame.minute)) return;
    this.tallied.minutes.add(frame.minute);
    this.tally.add(frame, skipped);
    learnAllDay(this.allDay, frame, skipped);
  }

  /** Closes the half hour being learned without waiting for the next to begin. */
  fold(): void {
    if (!this.tallied) return;
    const { slot, minutes } = this.tallied;
    if (!this.pages.has(slot)) this.pages.set(slot, new Uint32Array());
    this.tally.foldInto(this.pageOf(slot), this.allDay);
    this.changedSlots.add(slot);
    this.foldedThrough = Math.max(this.foldedThrough, ...minutes);
    this.tallied = undefined;
  }

  at(minute: number): UsualView {
    const sinceMidSlot = wallMinuteOf(minute, this.timezone) + 0.5 - SLOT_MIN / 2;
    const [earlier, later] = [this.pageOf(slotOf(sinceMidSlot)), this.pageOf(slotOf(sinceMidSlot + SLOT_MIN))];
    return new UsualView(this.allDay, earlier, later, (sinceMidSlot % SLOT_MIN) / SLOT_MIN);
  }

  /** What has to be stored since the last call. The bytes are not copies. */
  takeChanges(): LearnedPart[] {
    if (this.changedSlots.size === 0) return [];
    const columns = [
      ...[...this.changedSlots].map((slot) => [SLOT_PART + slot, this.pageOf(slot)] as const),
      ...allDayColumns.map((name) => [ALL_DAY_PART + name, this.allDay[name]] as const),
    ];
    this.changedSlots.clear();
    return columns.map(([name, column]) => ({ name, bytes: new Uint8Array(column.buffer) }));
  }

  restore({ name, bytes }: LearnedPart): void {
    const { buffer } = new Uint8Array(bytes);
    if (name.startsWith(SLOT_PART)) this.pages.set(Number(name.slice(SLOT_PART.length)), new Uint32Array(buffer));
    const column = allDayColumns.find((each) => name === ALL_DAY_PART + each);
    if (column) this.allDay[column].set(new Float32Array(buffer).subarray(0, this.emptyPage.length));
  }

  private pageOf(slot: number): Uint32Array {
    const page = this.pages.get(slot);
    if (!page) return this.emptyPage;
    const whole = padded(page, this.emptyPage.length);
    this.pages.set(slot, whole);
    return whole;
  }
}
