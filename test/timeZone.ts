/** Defined by environment.js. */
declare function setProcessTimeZone(timeZone: string): void;

/**
 * Makes `timeZone`, an IANA name, the local zone until the current test ends. Call it before
 * creating a date from local fields.
 */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
  const expectedZone = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  const localZone = new Intl.DateTimeFormat('en').resolvedOptions().timeZone;
  if (localZone !== expectedZone) {
    throw new Error(`The local zone is "${localZone}" after setting timeZone "${timeZone}"`);
  }
}
