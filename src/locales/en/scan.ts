export const scan = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const scanErrors = {} as const;
