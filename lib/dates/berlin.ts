/** Calendar dates are ISO strings (`YYYY-MM-DD`) in Europe/Berlin, whatever the phone's time zone. */
import { lightFormat } from 'date-fns/lightFormat';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

const TIME_ZONE = 'Europe/Berlin';
const DAY_MS = 86_400_000;

export function getBerlinDate(instant: Date | string): string {
  return lightFormat(toZonedTime(instant, TIME_ZONE), 'yyyy-MM-dd');
}

/** Returns `HH:mm`. */
export function getBerlinTime(instant: Date | string): string {
  return lightFormat(toZonedTime(instant, TIME_ZONE), 'HH:mm');
}

export function getToday(): string {
  return getBerlinDate(new Date());
}

/** Returns the instant at which clocks in Berlin show `time` (`HH:mm`) on `date`. */
export function createBerlinInstant(date: string, time: string): Date {
  return fromZonedTime(`${date}T${time}:00`, TIME_ZONE);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function isInSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
