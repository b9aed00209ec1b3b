import type { KeyValueStorage } from '@/services/playQueue/types';

/** failBefore: the write has no effect. failAfter: it takes effect and still rejects. */
export type WriteFault = 'failBefore' | 'failAfter' | null;

export class MemoryStorage implements KeyValueStorage {
  writeCount = 0;
  /** Decides the outcome of each write, by its number from 1. */
  getWriteFault: (writeNumber: number) => WriteFault = () => null;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  setItem(key: string, value: string) {
    return this.write(() => this.values.set(key, value));
  }

  multiRemove(keys: readonly string[]) {
    return this.write(() => keys.forEach((key) => this.values.delete(key)));
  }

  private async write(applyWrite: () => void) {
    this.writeCount += 1;
    const fault = this.getWriteFault(this.writeCount);
    if (fault !== 'failBefore') applyWrite();
    if (fault) throw new Error(`Write ${this.writeCount} failed with fault ${fault}.`);
  }
}
