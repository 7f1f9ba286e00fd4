import { rawTimeZones } from '@vvo/tzdb';

const MINUTES_PER_HOUR = 60;

/**
 * Returns `timeZone`, or the closest zone that this device's `Intl` accepts. An old Android lacks
 * newer names such as `Europe/Kyiv`, and throws on them.
 */
export function resolveTimeZone(timeZone: string): string {
  const zone = rawTimeZones.find(({ group }) => group.includes(timeZone));
  // A group's zones share today's rules. A fixed offset ignores daylight saving time.
  const substitutes = zone ? [...zone.group, getFixedOffsetZone(zone.rawOffsetInMinutes)] : [];
  return [timeZone, ...substitutes].find(isTimeZoneSupported) ?? 'UTC';
}

/** The sign in an `Etc/GMT` name is inverted: `Etc/GMT+7` is 7 hours behind UTC. */
function getFixedOffsetZone(offsetMinutes: number): string {
  const hours = Math.round(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  return `Etc/GMT${offsetMinutes < 0 ? '+' : '-'}${hours}`;
}

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format();
    return true;
  } catch {
    return false;
  }
}
