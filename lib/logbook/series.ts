import type { HealthKind, LogEntry } from './types';

export type SeriesKind = 'mood' | Exclude<HealthKind, 'other'>;

export interface SeriesPoint {
  entry: LogEntry;
  timeMs: number;
  /** One value, or the systolic and the diastolic pressure. */
  values: number[];
}

export interface Series {
  kind: SeriesKind;
  /** Oldest first, and never empty. */
  points: SeriesPoint[];
  /** The lower end, the middle and the upper end of the value axis. */
  ticks: [number, number, number];
}

/** A scale has fixed ends. The axis of a measured value covers the data, in multiples of `step`. */
const AXES: Record<SeriesKind, { ends: [number, number] } | { step: number }> = {
  mood: { ends: [1, 5] },
  blood_pressure: { step: 20 },
  weight: { step: 2 },
  temperature: { step: 1 },
  pain: { ends: [0, 10] },
};

function getTicks(kind: SeriesKind, values: number[]): Series['ticks'] {
  const axis = AXES[kind];
  const [minimum, maximum] =
    'ends' in axis
      ? axis.ends
      : [
          (Math.ceil(Math.min(...values) / axis.step) - 1) * axis.step,
          (Math.floor(Math.max(...values) / axis.step) + 1) * axis.step,
        ];
  return [minimum, (minimum + maximum) / 2, maximum];
}

/** Conflict notes are left out: their values lost against a correction. */
function getValues(entry: LogEntry, kind: SeriesKind): number[] | undefined {
  if (kind === 'mood') return entry.type === 'mood' && entry.mood ? [entry.mood] : undefined;
  return entry.type === 'health' && entry.healthKind === kind
    ? entry.healthValue?.split('/').map(Number)
    : undefined;
}

/** Returns a series for each kind that occurs in `entries`, which are newest first. */
export function listSeries(entries: readonly LogEntry[]): Series[] {
  return (Object.keys(AXES) as SeriesKind[]).flatMap((kind) => {
    const points = entries
      .flatMap((entry) => {
        const values = getValues(entry, kind);
        return values ? { entry, timeMs: Date.parse(entry.occurredAt), values } : [];
      })
      .reverse();
    if (points.length === 0) return [];
    return {
      kind,
      points,
      ticks: getTicks(
        kind,
        points.flatMap(({ values }) => values),
      ),
    };
  });
}
