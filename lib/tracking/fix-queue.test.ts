import type { PositionFix } from "@/common/api";
import { FakeKeyValueStorage } from "@/dev/storage-fake";
import { buildFix } from "@/tests/fixtures/build-fix";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";

import { FixQueue } from "./fix-queue";

const OWNER = { accountId: "account-1", deliveryId: "delivery-1" };
let storage: FakeKeyValueStorage;
let queue: FixQueue;

silenceWarnings();
beforeEach(async () => {
  storage = new FakeKeyValueStorage();
  queue = await loadQueue();
});

async function loadQueue(): Promise<FixQueue> {
  const loadedQueue = new FixQueue(storage, jest.fn());
  await loadedQueue.loadChunks();
  return loadedQueue;
}

function buildFixes(count: number): PositionFix[] {
  return Array.from({ length: count }, (_item, index) => buildFix(index, index));
}

async function drainQueue(source: FixQueue): Promise<PositionFix[][]> {
  const batches: PositionFix[][] = [];
  for (let batch = source.peekBatch(OWNER.accountId); batch; batch = source.peekBatch(OWNER.accountId)) {
    batches.push(batch.fixes);
    await source.removeBatch(batch);
  }
  return batches;
}

it("returns the stored fixes in order, in batches of 50", async () => {
  const fixes = buildFixes(620);
  await queue.appendFixes({ ...OWNER, fixes });

  const batches = await drainQueue(await loadQueue());

  expect(batches.flat()).toEqual(fixes);
  expect(batches.map((batch) => batch.length)).toEqual([...Array(12).fill(50), 20]);
});

it("leaves no row once every fix is removed", async () => {
  await queue.appendFixes({ ...OWNER, fixes: buildFixes(120) });

  await drainQueue(queue);

  expect(storage.rows.size).toBe(0);
});

it("keeps a fix that is appended while a batch is in flight", async () => {
  const laterFixes = buildFixes(1);
  await queue.appendFixes({ ...OWNER, fixes: buildFixes(3) });
  const batch = queue.peekBatch(OWNER.accountId)!;

  await queue.appendFixes({ ...OWNER, fixes: laterFixes });
  await queue.removeBatch(batch);

  expect(await drainQueue(await loadQueue())).toEqual([laterFixes]);
});

it("never mixes two deliveries in a batch", async () => {
  const [earlierFixes, laterFixes] = [buildFixes(2), buildFixes(2)];
  await queue.appendFixes({ ...OWNER, fixes: earlierFixes });
  await queue.appendFixes({ ...OWNER, deliveryId: "delivery-2", fixes: laterFixes });

  expect(await drainQueue(queue)).toEqual([earlierFixes, laterFixes]);
});

it("offers no fix to another account", async () => {
  await queue.appendFixes({ ...OWNER, fixes: buildFixes(2) });

  expect(queue.peekBatch("account-2")).toBeNull();
});

it("keeps all of 5,000 fixes", async () => {
  await queue.appendFixes({ ...OWNER, fixes: buildFixes(5_000) });

  expect((await drainQueue(queue)).flat()).toHaveLength(5_000);
});

it("drops every second fix past 5,000, keeping the first and the last", async () => {
  const fixes = buildFixes(5_001);
  await queue.appendFixes({ ...OWNER, fixes });

  expect((await drainQueue(queue)).flat()).toEqual(fixes.filter((_fix, index) => index % 2 === 0));
});

it("leaves no row after repeated thinning has emptied chunks", async () => {
  for (let round = 0; round < 10; round++) await queue.appendFixes({ ...OWNER, fixes: buildFixes(2_501) });

  await drainQueue(queue);

  expect(storage.rows.size).toBe(0);
});

it("offers fixes that could not be stored", async () => {
  const fixes = buildFixes(2);
  storage.isFull = true;

  await queue.appendFixes({ ...OWNER, fixes });

  expect(await drainQueue(queue)).toEqual([fixes]);
});

it("repeats a failed write with the next append", async () => {
  const fixes = buildFixes(60);
  storage.isFull = true;
  await queue.appendFixes({ ...OWNER, fixes: fixes.slice(0, 59) });

  storage.isFull = false;
  await queue.appendFixes({ ...OWNER, fixes: fixes.slice(59) });

  expect((await drainQueue(await loadQueue())).flat()).toEqual(fixes);
});

it("loads the other chunks when one is corrupt", async () => {
  const fixes = buildFixes(60);
  await queue.appendFixes({ ...OWNER, fixes });

  storage.rows.set("fixes:0", '{"version":1,"val');

  expect(await drainQueue(await loadQueue())).toEqual([fixes.slice(50)]);
});
