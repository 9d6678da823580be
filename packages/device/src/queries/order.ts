import { fold } from "@fieldvisit/shared";

/** Whatever the case or accents, which SQLite cannot ignore. */
export const inNameOrder = <Item>(items: Item[], nameOf: (item: Item) => string): Item[] =>
  items
    .map((item) => ({ item, key: fold(nameOf(item)) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
