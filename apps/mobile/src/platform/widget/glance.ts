export interface GlanceFigure {
  label: string;
  value: string;
  note: string;
  /** `#RRGGBB`, for a black ground. */
  colour: string;
}

/** What the widget and the watch show, already put into words. It holds no null, which iOS cannot store. */
export interface Glance {
  /** Shown from this instant until the next glance's. */
  from: number;
  heading: string;
  /** Shown when there are no figures. */
  message: string;
  /** Recovery, strain and sleep, or none. */
  figures: GlanceFigure[];
}

export const openAppFrom = (from: number): Glance => ({
  from,
  heading: '',
  message: 'Open app',
  figures: [],
});
