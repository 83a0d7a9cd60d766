export const documents = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const documentsErrors = {} as const;
