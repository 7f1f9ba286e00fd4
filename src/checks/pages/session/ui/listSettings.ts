/** A reader changes every mounted row several times a second, so few are mounted off screen. */
export const DRAW_DISTANCE = 150;

/** A reader replaces every row of a list of scans in each update, faster than anyone can read. */
export const SCAN_LIST_INTERVAL_MS = 500;
