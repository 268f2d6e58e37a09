const HOUR_STEPS = [1, 2, 3, 4, 6, 12];
/** Room for "00:00" and a gap. */
const LABEL_WIDTH = 52;

/** The minutes between labels on a clock axis this long and this wide. */
function tickStep(minutes: number, width: number): number {
  const fits = (hours: number) => ((hours * 60) / minutes) * width >= LABEL_WIDTH;
  return 60 * (HOUR_STEPS.find(fits) ?? 24);
}

/** The whole minutes from `from` to `to` at which `clockOf` shows a multiple of the step. */
export function clockTicks(
  from: number,
  to: number,
  width: number,
  clockOf = (minute: number) => minute,
): number[] {
  const step = tickStep(to - from, width);
  const ticks: number[] = [];
  for (let minute = from; minute <= to; minute++) {
    // A clock that goes back shows an hour twice, too close together for two labels.
    const clear = minute - (ticks.at(-1) ?? -Infinity) >= step * 0.75;
    if (clear && clockOf(minute) % step === 0) ticks.push(minute);
  }
  return ticks;
}
