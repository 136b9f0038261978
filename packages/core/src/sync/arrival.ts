/** Arrivals are counted in microseconds, so that each record of a large push gets a time of its own. */
export function arrivalToIso(microseconds: number): string {
  const extraDigits = String(microseconds % 1000).padStart(3, '0');
  return new Date(Math.floor(microseconds / 1000)).toISOString().replace('Z', `${extraDigits}Z`);
}

export function isoToArrival(iso: string): number {
  const extraDigits = /\.\d{3}(\d{1,3})/.exec(iso)?.[1] ?? '';
  return Date.parse(iso) * 1000 + Number(extraDigits.padEnd(3, '0'));
}
