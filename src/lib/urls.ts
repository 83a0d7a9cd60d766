/** Returns the host and port of an absolute URL. */
export const getHost = (url: string): string => new URL(url).host;
