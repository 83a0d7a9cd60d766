import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';

import type { ScheduleEntry, ScheduleLoad } from '@/services/generated';

/** A row of the day's list: an entry of a work centre, or without one, its heading. */
export interface DayRow {
  load: ScheduleLoad;
  entry?: ScheduleEntry;
}

/** Puts overloaded work centres first and idle ones last. */
export function listDayRows(loads: ScheduleLoad[]): DayRow[] {
  const sorted = sortBy(loads, [({ is_overloaded }) => !is_overloaded, ({ entries }) => entries.length === 0]);
  return sorted.flatMap((load) => [{ load }, ...load.entries.map((entry) => ({ load, entry }))]);
}

/** Returns load with an entry moved by offset rows, but no further than the first or last of its entries. */
export function moveEntry(load: ScheduleLoad, entry: ScheduleEntry, offset: number): ScheduleLoad {
  const entries = load.entries.filter((other) => other !== entry);
  entries.splice(clamp(load.entries.indexOf(entry) + offset, 0, entries.length), 0, entry);
  return { ...load, entries };
}
