import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';
import { addCalendarDays, DAYS_PER_WEEK, getMonthKey, parseDateKey } from '../domain/dates';
import type { DateKey } from '../domain/dates';
import type { Language } from '../domain/language';

const LOCALES = { en: enGB, fr, es, de };

export interface DateFormatter {
  /** "Tuesday", capitalised to stand alone. */
  formatWeekday: (date: DateKey) => string;
  /** "Tue" */
  formatShortWeekday: (date: DateKey) => string;
  /** "Monday, Tuesday and Thursday", cased for use inside a sentence. */
  formatWeekdayList: (dates: readonly DateKey[]) => string;
  /** "12 Jan" */
  formatDayMonth: (date: DateKey) => string;
  /** "12 Jan 2027" */
  formatDate: (date: DateKey) => string;
  /** "Tuesday 12 January" */
  formatLongDate: (date: DateKey) => string;
  /** "January 2027" */
  formatMonth: (date: DateKey) => string;
  /** "11–17 Jan", with the year when the week lies outside the year of `today`. */
  formatWeekRange: (weekStart: DateKey, today: DateKey) => string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatter(language: Language, t: TFunction): DateFormatter {
  const patterns = t('datePatterns', { returnObjects: true });
  const formatPattern = (date: DateKey, pattern: string): string =>
    format(parseDateKey(date), pattern, { locale: LOCALES[language] });

  return {
    formatWeekday: date => capitalizeText(formatPattern(date, 'cccc')),
    formatShortWeekday: date => capitalizeText(formatPattern(date, 'ccc')).replace('.', ''),
    formatWeekdayList: dates => {
      const others = Array.from(new Set(dates), date => formatPattern(date, 'cccc'));
      const last = others.pop() ?? '';
      return others.length === 0 ? last : t('common.listEnd', { others: others.join(', '), last });
    },
    formatDayMonth: date => formatPattern(date, patterns.dayMonth),
    formatDate: date => formatPattern(date, patterns.dayMonthYear),
    formatLongDate: date => capitalizeText(formatPattern(date, patterns.weekdayDayMonth)),
    formatMonth: date => capitalizeText(formatPattern(date, patterns.monthYear)),
    formatWeekRange: (weekStart, today) => {
      const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
      const isOneMonth = getMonthKey(weekStart) === getMonthKey(weekEnd);
      const isCurrentYear = [weekStart, weekEnd].some(date => date.startsWith(today.slice(0, 4)));
      const start = formatPattern(weekStart, isOneMonth ? patterns.day : patterns.dayMonth);
      const end = formatPattern(weekEnd, isCurrentYear ? patterns.dayMonth : patterns.dayMonthYear);
      return `${start}–${end}`;
    },
  };
}
