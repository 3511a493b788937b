// A run is one drive, from setting off to standing still. It gets one alert of each kind, whatever it passes.

const REST_MS = 120_000;

export class Runs {
  private readonly runs = new Map<string, { movedAtMs: number; alerted: Set<string> }>();

  moved(vehicleId: string, nowMs: number): void {
    const run = this.runs.get(vehicleId);
    if (run && nowMs - run.movedAtMs < REST_MS) run.movedAtMs = nowMs;
    else this.runs.set(vehicleId, { movedAtMs: nowMs, alerted: new Set() });
  }

  /** True the first time that it is asked in a run. */
  isNews(vehicleId: string, kind: string): boolean {
    const alerted = this.runs.get(vehicleId)?.alerted;
    if (alerted?.has(kind)) return false;
    alerted?.add(kind);
    return true;
  }
}
