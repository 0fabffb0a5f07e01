import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

export function formatDay(time: string | Date): string {
  return format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');
}

export function formatDayAndTime(time: string): string {
  return `${formatDay(time)}, ${format(time, 'HH:mm')}`;
}
