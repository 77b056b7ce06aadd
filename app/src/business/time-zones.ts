import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { SystemZone } from 'luxon';

interface ZoneOption {
  value: string;
  label: string;
  detail?: string;
}

const MAIN_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];
const FIRST = [...MAIN_ZONES, 'US', 'CA'];

function rank({ name, countryCode }: RawTimeZone): number {
  const place = FIRST.findIndex((entry) => entry === name || entry === countryCode);
  return place < 0 ? FIRST.length : place;
}

const zones = [...rawTimeZones].sort((a, b) => rank(a) - rank(b));

/** The list has one entry for all the names of a zone: Detroit's is New York's. */
function findZone(name: string): RawTimeZone | undefined {
  return (
    zones.find((zone) => zone.name === name) ?? zones.find(({ group }) => group.includes(name))
  );
}

function placeOf(name: string): string {
  return name.replace(/.*\//, '').replace(/_/g, ' ');
}

/** `Central Time (Chicago)` */
export function timeZoneLabel(name: string, zone = findZone(name)): string {
  return zone ? `${zone.alternativeName} (${placeOf(name)})` : placeOf(name);
}

/** Always holds `current`, under the very name that it has. */
export function timeZoneOptions(current: string): ZoneOption[] {
  const currentZone = findZone(current);
  const options = zones.map((zone) => {
    const value = zone === currentZone ? current : zone.name;
    const cities = zone.mainCities.filter((city) => !city.startsWith(placeOf(value))).slice(0, 2);
    const detail = [cities.join(', '), zone.countryName].filter(Boolean).join(' · ');
    return { value, label: timeZoneLabel(value, zone), detail };
  });
  return currentZone ? options : [{ value: current, label: placeOf(current) }, ...options];
}

export function deviceTimeZone(): string {
  return SystemZone.instance.name;
}
