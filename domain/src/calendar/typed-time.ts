/** Reads a time of day as people type it (`6`, `630`, `6.30`, `06:30`, `6u30`) into `HH:mm`. */
export function readTypedTime(typed: string): string | undefined {
  const [, hours, minutes = '00'] = /^(\d{1,2})[:.,uh]?([0-5]\d)?$/i.exec(typed.replace(/\s/g, '')) ?? [];
  if (hours === undefined) return undefined;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  if (time === '24:00') return '00:00';
  return time < '24:00' ? time : undefined;
}
