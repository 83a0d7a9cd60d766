export const production = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const productionErrors = {} as const;
