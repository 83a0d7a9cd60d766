export const quality = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const qualityErrors = {} as const;
