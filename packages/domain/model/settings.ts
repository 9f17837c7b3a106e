export const APPEARANCES = ["system", "light", "dark"] as const;

export const MIN_AGED_DAYS = 30;
export const MAX_AGED_DAYS = 730;
export const DEFAULT_AGED_DAYS = 180;

export type Appearance = (typeof APPEARANCES)[number];
