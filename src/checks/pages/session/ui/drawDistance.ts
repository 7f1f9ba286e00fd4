/** A reader changes every mounted row several times a second, so few are mounted off screen. */
export const DRAW_DISTANCE = 150;
