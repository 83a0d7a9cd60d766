export const engineering = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const engineeringErrors = {} as const;
