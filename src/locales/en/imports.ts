export const imports = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const importsErrors = {} as const;
