export const tasks = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const tasksErrors = {} as const;
