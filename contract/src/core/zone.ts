import { IANAZone } from 'luxon';

const DAY = 86_400_000;
const MOST_DAYS = 2000;

/** Asking `Intl` for an offset is most of the cost of writing a time, so this asks once for a day. */
class QuickZone extends IANAZone {
  private readonly offsets = new Map<number, number>();

  private offsetOn(day: number): number {
    if (this.offsets.size > MOST_DAYS) this.offsets.clear();
    const offset = this.offsets.get(day) ?? super.offset(day * DAY);
    this.offsets.set(day, offset);
    return offset;
  }

  override offset(instant: number): number {
    const day = Math.floor(instant / DAY);
    const atStart = this.offsetOn(day);
    return atStart === this.offsetOn(day + 1) ? atStart : super.offset(instant);
  }
}

const zones = new Map<string, IANAZone>();

export function zoneNamed(name: string): IANAZone {
  const zone = zones.get(name) ?? new QuickZone(name);
  zones.set(name, zone);
  return zone;
}
