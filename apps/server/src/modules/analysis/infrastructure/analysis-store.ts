// Keeps what the analyser must not forget in a restart.
import { LESSON_LIFE_MIN, type Lesson, type Track } from '@traffic/core/detection';
import { minuteAt } from '@traffic/core/time';
import type { LearnedPart } from '@traffic/core/usual';
import { and, eq, gt, notInArray, sql } from 'drizzle-orm';
import type { TenantContext, Tx } from '../../../platform';
import { learnedParts, queueTracks } from './tables';

const TRACKS_A_STATEMENT = 200;

async function upsertTracks(tx: Tx, tracks: Track[]): Promise<void> {
  const rows = tracks.map((track) => ({ id: track.queue.id, track, tracked: true }));
  for (let first = 0; first < rows.length; first += TRACKS_A_STATEMENT) {
    await tx
      .insert(queueTracks)
      .values(rows.slice(first, first + TRACKS_A_STATEMENT))
      .onConflictDoUpdate({
        target: [queueTracks.tenantId, queueTracks.id],
        set: { track: sql`excluded.track`, tracked: true },
      });
  }
  tx.changed('evidence');
}

export type AnalysisStore = ReturnType<typeof analysisStore>;

export const analysisStore = ({ transaction, clock }: TenantContext) => ({
  partList: () =>
    transaction((tx) =>
      tx.select({ name: learnedParts.name, throughMinute: learnedParts.throughMinute }).from(learnedParts),
    ),

  /** One at a time, since a large city's come to hundreds of megabytes. */
  async part(name: string): Promise<LearnedPart> {
    const [part] = await transaction((tx) => tx.select().from(learnedParts).where(eq(learnedParts.name, name)));
    return part!;
  },

  savePart: (part: LearnedPart & { throughMinute: number }) =>
    transaction((tx) =>
      tx
        .insert(learnedParts)
        .values(part)
        .onConflictDoUpdate({
          target: [learnedParts.tenantId, learnedParts.name],
          set: { bytes: sql`excluded.bytes`, throughMinute: part.throughMinute },
        }),
    ),

  async trackedNow(): Promise<Track[]> {
    const rows = await transaction((tx) => tx.select().from(queueTracks).where(eq(queueTracks.tracked, true)));
    return rows.map(({ track }) => track);
  },

  async track(id: string): Promise<Track | undefined> {
    const [row] = await transaction((tx) => tx.select().from(queueTracks).where(eq(queueTracks.id, id)));
    return row?.track;
  },

  /** Any other queue is marked as no longer tracked. */
  saveTracked: (tracks: Track[]) =>
    transaction(async (tx) => {
      const others = notInArray(
        queueTracks.id,
        tracks.map(({ queue }) => queue.id),
      );
      await tx
        .update(queueTracks)
        .set({ tracked: false })
        .where(and(eq(queueTracks.tracked, true), others));
      await upsertTracks(tx, tracks);
    }),

  saveTrack: (track: Track) => transaction((tx) => upsertTracks(tx, [track])),

  saveVerdict: (track: Track, lesson: Lesson | undefined) =>
    transaction((tx) =>
      tx
        .update(queueTracks)
        .set({ track, lesson, lessonMinute: lesson?.minute })
        .where(eq(queueTracks.id, track.queue.id)),
    ),

  async lessons(): Promise<Lesson[]> {
    const recent = gt(queueTracks.lessonMinute, minuteAt(clock.now()) - LESSON_LIFE_MIN);
    const rows = await transaction((tx) => tx.select({ lesson: queueTracks.lesson }).from(queueTracks).where(recent));
    return rows.map(({ lesson }) => lesson!);
  },
});
