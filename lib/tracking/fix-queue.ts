import { Mutex } from "async-mutex";

import type { PositionFix } from "@/common/api";
import { FIX_BATCH_SIZE, MAX_QUEUED_FIXES } from "@/constants/tracking";
import type { KeyValueStorage } from "@/lib/device/storage";
import { logFailure } from "@/lib/runtime/log-failure";
import { readRow, writeRow } from "@/lib/state/versioned-storage";

import { dropAlternateItems } from "./drop-alternate-items";

export interface DeliveryFixes {
  accountId: string;
  deliveryId: string;
  fixes: PositionFix[];
}

interface Chunk extends DeliveryFixes {
  sequence: number;
}

const CHUNK_KEY_PREFIX = "fixes:";

/**
 * The unsent fixes of every account and delivery, oldest first. Each chunk of up to 50 is a self-contained row, so
 * appending costs the same at any length and no index can disagree with the rows after a crash. A chunk whose write
 * fails stays in memory, where it can still be sent, and is written again with the next change.
 */
export class FixQueue {
  private chunks: Chunk[] = [];
  private nextSequence = 0;
  private readonly mutex = new Mutex();
  private readonly dirtyChunks = new Set<Chunk>();
  /** Their rows still hold dropped fixes. That is harmless, so each append rewrites just one. */
  private thinnedChunks: Chunk[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onCountChange: (countsByAccountId: Record<string, number>) => void,
  ) {}

  async loadChunks(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(CHUNK_KEY_PREFIX));
    const rows = await Promise.all(keys.map((key) => readRow<Chunk>(this.storage, key)));
    await this.runChange(() => {
      this.chunks = rows
        .filter((chunk) => chunk !== null)
        .sort((first, second) => first.sequence - second.sequence);
      this.nextSequence = (this.chunks.at(-1)?.sequence ?? -1) + 1;
    });
  }

  appendFixes({ accountId, deliveryId, fixes }: DeliveryFixes): Promise<void> {
    return this.runChange(() => {
      for (const fix of fixes) {
        const chunk = this.getAppendableChunk(accountId, deliveryId);
        chunk.fixes.push(fix);
        this.dirtyChunks.add(chunk);
        if (this.countFixes() > MAX_QUEUED_FIXES) this.thinFixes();
      }
      const thinnedChunk = this.thinnedChunks.shift();
      if (thinnedChunk) this.dirtyChunks.add(thinnedChunk);
    });
  }

  /** Returns the account's oldest fixes of one delivery, without removing them. */
  peekBatch(accountId: string): DeliveryFixes | null {
    const accountChunks = this.chunks.filter((chunk) => chunk.accountId === accountId);
    const deliveryId = accountChunks[0]?.deliveryId;
    if (!deliveryId) return null;
    const fixes: PositionFix[] = [];
    for (const chunk of accountChunks) {
      if (chunk.deliveryId !== deliveryId || fixes.length >= FIX_BATCH_SIZE) break;
      fixes.push(...chunk.fixes);
    }
    return { accountId, deliveryId, fixes: fixes.slice(0, FIX_BATCH_SIZE) };
  }

  listFixes(): PositionFix[] {
    return this.chunks.flatMap((chunk) => chunk.fixes);
  }

  /** A fix that is replaced while its batch is in flight stays queued. */
  replaceFixes(getReplacement: (fix: PositionFix) => PositionFix): Promise<void> {
    return this.runChange(() => {
      for (const chunk of this.chunks) {
        chunk.fixes = chunk.fixes.map(getReplacement);
        this.dirtyChunks.add(chunk);
      }
    });
  }

  /** Removes by identity, because the queue can grow or be thinned while a batch is in flight. */
  removeBatch({ accountId, fixes }: DeliveryFixes): Promise<void> {
    const sentFixes = new Set(fixes);
    return this.runChange(() => {
      for (const chunk of this.chunks.filter((queued) => queued.accountId === accountId)) {
        const unsentFixes = chunk.fixes.filter((fix) => !sentFixes.has(fix));
        if (unsentFixes.length === chunk.fixes.length) break;
        chunk.fixes = unsentFixes;
        this.dirtyChunks.add(chunk);
      }
    });
  }

  removeAccountFixes(accountId: string): Promise<void> {
    return this.runChange(() => {
      for (const chunk of this.chunks.filter((queued) => queued.accountId === accountId)) {
        chunk.fixes = [];
        this.dirtyChunks.add(chunk);
      }
    });
  }

  private getAppendableChunk(accountId: string, deliveryId: string): Chunk {
    const last = this.chunks.at(-1);
    if (
      last?.accountId === accountId &&
      last.deliveryId === deliveryId &&
      last.fixes.length < FIX_BATCH_SIZE
    ) {
      return last;
    }
    const chunk = { accountId, deliveryId, sequence: this.nextSequence++, fixes: [] };
    this.chunks.push(chunk);
    return chunk;
  }

  private countFixes(): number {
    return this.chunks.reduce((count, chunk) => count + chunk.fixes.length, 0);
  }

  private thinFixes(): void {
    const keptFixes = new Set(dropAlternateItems(this.listFixes()));
    for (const chunk of this.chunks) {
      chunk.fixes = chunk.fixes.filter((fix) => keptFixes.has(fix));
      if (chunk.fixes.length === 0) this.dirtyChunks.add(chunk);
    }
    this.thinnedChunks = [...this.chunks];
  }

  private runChange(change: () => void): Promise<void> {
    return this.mutex.runExclusive(async () => {
      change();
      this.chunks = this.chunks.filter((chunk) => chunk.fixes.length > 0);
      await this.writeDirtyChunks().catch(logFailure("write fix queue"));
      const counts: Record<string, number> = {};
      for (const { accountId, fixes } of this.chunks)
        counts[accountId] = (counts[accountId] ?? 0) + fixes.length;
      this.onCountChange(counts);
    });
  }

  /** Empty chunks go first: on a full disk, removing them frees space for the others. */
  private async writeDirtyChunks(): Promise<void> {
    const chunks = [...this.dirtyChunks];
    for (const chunk of chunks.filter(({ fixes }) => fixes.length === 0)) {
      await this.storage.removeItem(CHUNK_KEY_PREFIX + chunk.sequence);
      this.dirtyChunks.delete(chunk);
    }
    for (const chunk of chunks.filter(({ fixes }) => fixes.length > 0)) {
      await writeRow(this.storage, CHUNK_KEY_PREFIX + chunk.sequence, chunk);
      this.dirtyChunks.delete(chunk);
    }
  }
}
