export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, end: 48 };

export const radius = { badge: 6, control: 10, card: 14, sheet: 20, round: 999 };

/** The least width and height of anything that can be tapped. */
export const touchTarget = 44;

/** For a child of a wrapping row: it fills the line, and takes a new one below this width. */
export const flexible = (width: number) => ({ flexGrow: 1, flexShrink: 1, flexBasis: width });

export const contentWidths = { form: 560, list: 720, dashboard: 1040 };

export const breakpoints = { rail: 840, columns: 1180 };
