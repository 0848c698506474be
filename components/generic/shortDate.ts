import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';

export function shortDate(isoDate: string): string {
  return format(isoDate, isThisYear(isoDate) ? 'd MMM' : 'd MMM yyyy');
}
