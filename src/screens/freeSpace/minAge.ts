export const MIN_AGE_OPTIONS_DAYS = [0, 30, 180, 365] as const;

type MinAgeDays = (typeof MIN_AGE_OPTIONS_DAYS)[number];

export const DEFAULT_MIN_AGE_DAYS: MinAgeDays = 30;
