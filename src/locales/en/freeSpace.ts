export const freeSpace = {} as const;
