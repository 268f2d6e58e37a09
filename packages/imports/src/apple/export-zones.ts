import type { FileFacts } from '../read/health-import';
import { formatOffset, parseOffset } from '../values/instant';
import { deviceZone, parseZone, tidyZones, type ZoneChange, zoneOffset } from '../zones';
import { detach } from './export-sources';

/** There are about 600 zone names. Asking `Intl` about each of endless others would be slow. */
const MOST_NAMES = 2000;
const LONGEST_NAME = 64;

/**
 * Works out where the member was. Every time in an export is printed with the phone's offset at
 * the moment of export, so only the zones noted on sleep and workouts tell the local clock.
 */
export class ExportZones {
  private readonly names = new Map<string, string | undefined>();
  private readonly noted: ZoneChange[] = [];
  private printedOffset: number | undefined;

  note(from: number, name: string): void {
    if (!this.names.has(name) && this.names.size < MOST_NAMES && name.length <= LONGEST_NAME) {
      const key = detach(name);
      this.names.set(key, parseZone(key));
    }
    const zone = this.names.get(name);
    if (zone) this.noted.push({ from, zone });
  }

  notePrinted(time: string | undefined): void {
    this.printedOffset ??= parseOffset(time?.slice(time.lastIndexOf(' ') + 1) ?? '');
  }

  history(asked: string | undefined, exportedAt: number): Pick<FileFacts, 'zones' | 'zoneBasis'> {
    if (this.noted.length > 0) {
      // By name first, so that the order of the records never decides a tie.
      this.noted.sort((a, b) => Number(a.zone > b.zone) - Number(a.zone < b.zone));
      return { zones: tidyZones(this.noted), zoneBasis: 'file' };
    }
    if (asked) return { zones: [{ from: 0, zone: asked }], zoneBasis: 'asked' };
    const here = deviceZone();
    const printed = this.printedOffset;
    return printed === undefined || zoneOffset(here, exportedAt) === printed
      ? { zones: [{ from: 0, zone: here }], zoneBasis: 'device' }
      : { zones: [{ from: 0, zone: formatOffset(printed) }], zoneBasis: 'printed' };
  }
}
