/** The form in which two food names are the same food. */
export const foodKey = (name: string) => name.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();

/** The same for two meals of the same foods, in whatever order and amounts. */
export const dishKey = ({ items }: { items: readonly { name: string }[] }) =>
  JSON.stringify([...new Set(items.map((item) => foodKey(item.name)))].sort());
