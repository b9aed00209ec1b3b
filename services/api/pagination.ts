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
