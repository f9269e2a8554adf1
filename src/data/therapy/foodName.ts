/** The form in which two food names are the same food. */
export const foodKey = (name: string) => name.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();
