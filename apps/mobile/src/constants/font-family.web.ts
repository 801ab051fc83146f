/** A browser has only Inter's Latin letters, and would write any other with serifs. */
export const fontNamed = (name: string): string => `${name}, sans-serif`;
