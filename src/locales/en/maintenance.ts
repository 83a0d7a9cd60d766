export const maintenance = {} as const;

/** The text of the problem codes that this domain's routes return. */
export const maintenanceErrors = {} as const;
