import type { AxiosInstance } from 'axios';

type Page<Item> = { items: Item[]; nextOffset: number | null };

/** Fetches every page of a list that the server keeps short. */
export async function fetchAllPages<Item>(api: AxiosInstance, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const page: Page<Item> = (await api.get(path, { params: { offset } })).data;
    items.push(...page.items);
    offset = page.nextOffset;
  }
  return items;
}

/** Joins an infinite query's pages. A row that moved between two requests arrives twice. */
export function mergePages<Item extends { id: unknown }>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
