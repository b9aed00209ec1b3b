import { splitIntoPages, type Page } from './storageFormat';
import type { GameRecord, KeyValueStorage } from './types';

function haveSameItems(page: Page, other: Page | undefined): boolean {
  return (
    page.items.length === other?.items.length &&
    page.items.every((item, index) => item === other.items[index])
  );
}

/** Stores one game's record, writing only the pages that changed. */
export class RecordWriter {
  private readonly storedPages: Map<string, Page | undefined>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    storedRecord: GameRecord,
  ) {
    this.storedPages = splitIntoPages(storedRecord);
  }

  /** Calls must not overlap. One that rejects leaves each page in its old or its new state. */
  async writeRecord(record: GameRecord): Promise<void> {
    const pages = splitIntoPages(record);
    for (const [suffix, page] of pages) {
      if (haveSameItems(page, this.storedPages.get(suffix))) continue;
      // A write that rejects may still have taken effect, so the page is unknown until it resolves.
      this.storedPages.set(suffix, undefined);
      await this.storage.setItem(this.keyPrefix + suffix, page.serialize());
      this.storedPages.set(suffix, page);
    }

    const obsoleteSuffixes = [...this.storedPages.keys()].filter((suffix) => !pages.has(suffix));
    if (obsoleteSuffixes.length === 0) return;
    obsoleteSuffixes.forEach((suffix) => this.storedPages.set(suffix, undefined));
    await this.storage.multiRemove(obsoleteSuffixes.map((suffix) => this.keyPrefix + suffix));
    obsoleteSuffixes.forEach((suffix) => this.storedPages.delete(suffix));
  }
}
