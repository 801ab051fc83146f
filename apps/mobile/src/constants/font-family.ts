export const fontNamed = (name: string): string => name;
