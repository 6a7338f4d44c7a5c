// Day arithmetic in UTC, so that the model shares neither code nor the local zone with the app.

export const MILLISECONDS_PER_DAY = 86_400_000;

export function getDayNumber(date: string): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function getMonday(date: string): string {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

export function listWeekDates(monday: string): string[] {
  return [0, 1, 2, 3, 4, 5, 6].map(dayCount => addDays(monday, dayCount));
}

export function getLocalDate(nowMs: number, timeZone: string): string {
  // Swedish dates are written YYYY-MM-DD.
  return new Date(nowMs).toLocaleDateString('sv-SE', { timeZone });
}
