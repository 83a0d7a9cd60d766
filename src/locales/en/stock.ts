export const stock = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const stockErrors = {} as const;
