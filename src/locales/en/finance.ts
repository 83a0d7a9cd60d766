export const finance = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const financeErrors = {} as const;
