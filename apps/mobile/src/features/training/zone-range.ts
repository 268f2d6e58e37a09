import { zoneFloor } from '@recovery/core';

const TOP_ZONE = 5;

/** A zone's heart rates: "110–127", or "165+" for the top one. */
export function zoneRange(zone: number, maxHeartRate: number): string {
  const from = zoneFloor(zone, maxHeartRate);
  return zone < TOP_ZONE ? `${from}–${zoneFloor(zone + 1, maxHeartRate) - 1}` : `${from}+`;
}
