export interface Pages<Item> {
  pages: { items: Item[] }[];
}

/** Joins the pages, keeping the first of each id: a list can be reordered between two requests. */
export function listUniqueItems<Item extends { id: string }>(data?: Pages<Item>): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of data?.pages.flatMap(page => page.items) ?? []) {
    if (!itemsById.has(item.id)) {
      itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}
