export const purchasing = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const purchasingErrors = {} as const;
