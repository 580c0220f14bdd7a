// In metres, at scale 1. With the whole chart across a phone, TEXT comes to about 13 points.
export const TEXT = 0.075;
export const LINE = TEXT * 1.4;
export const MARGIN = 0.07;
export const PLOT_WIDTH = 1.4;
export const PLOT_HEIGHT = 0.95;

/** The plate's top, where marks and labels stand. */
export const FLOOR = 0.04;
