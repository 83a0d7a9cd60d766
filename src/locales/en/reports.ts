export const reports = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const reportsErrors = {} as const;
