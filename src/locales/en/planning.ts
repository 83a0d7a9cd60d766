export const planning = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const planningErrors = {} as const;
