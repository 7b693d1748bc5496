/** Expo's declarations type the values of `process.env` as `any`. */
export const environment: Record<string, string | undefined> = process.env;
