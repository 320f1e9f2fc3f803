/** `time` is `HH:mm`. */
export function getPartOfDay(time: string): 'morning' | 'day' | 'evening' {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '11:00' ? 'morning' : 'day';
}
