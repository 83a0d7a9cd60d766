export const admin = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const adminErrors = {} as const;
