import type { OfferUnit } from './types';

const WEEKS_PER_MONTH = 4;

export const DEFAULT_WEEKLY_COUNT = 2;

export type WeeklyUnit = Extract<OfferUnit, 'day' | 'hour'>;

export const WEEKLY_COUNTS: Record<WeeklyUnit, { max: number; choices: readonly number[] }> = {
  day: { max: 7, choices: [1, 2, 3, 4, 5] },
  hour: { max: 40, choices: [1, 2, 4, 7, 14] },
};

export function isWeeklyUnit(unit: OfferUnit): unit is WeeklyUnit {
  return unit === 'day' || unit === 'hour';
}

export function getMonthlyQuantity(unit: OfferUnit, weeklyCount: number): number {
  return isWeeklyUnit(unit) ? weeklyCount * WEEKS_PER_MONTH : 1;
}
