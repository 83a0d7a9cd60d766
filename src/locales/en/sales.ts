export const sales = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const salesErrors = {} as const;
