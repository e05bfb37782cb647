import { FakeKeyValueStorage } from "@/dev/storage-fake";
import { buildMessage } from "@/tests/fixtures/api-fixtures";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";

import { type AppStore, createAppStore } from "./app-store";

let storage: FakeKeyValueStorage;
let store: AppStore;

silenceWarnings();
beforeEach(async () => {
  storage = new FakeKeyValueStorage();
  store = await loadStore();
});

async function loadStore(): Promise<AppStore> {
  const loadedStore = createAppStore(storage);
  await loadedStore.loadRows();
  return loadedStore;
}

it("writes only the rows that changed", async () => {
  await store.commitChange(() => ({ draft: "Gate 4" }));

  expect([...storage.rows.keys()]).toEqual(["draft"]);
});

it("applies concurrent changes one after the other", async () => {
  await Promise.all(
    ["a", "b"].map((letter) => store.commitChange(({ draft }) => ({ draft: draft + letter }))),
  );

  expect((await loadStore()).getState().draft).toBe("ab");
});

it("leaves the state unchanged when a commit cannot be written", async () => {
  storage.isFull = true;

  await expect(store.commitChange(() => ({ draft: "Gate 4" }))).rejects.toThrow("full");

  expect(store.getState().draft).toBe("");
});

it("writes an automatic change that failed with the next change", async () => {
  storage.isFull = true;
  await store.applyChange(() => ({ draft: "Gate 4" }));

  storage.isFull = false;
  await store.applyChange(() => ({ clockOffsetMs: 1 }));

  expect((await loadStore()).getState().draft).toBe("Gate 4");
});

it("stores only the newest 100 messages, and that there are older ones", async () => {
  const messages = Array.from({ length: 101 }, (_item, sequence) => buildMessage({ sequence }));

  await store.applyChange(() => ({ messages }));

  expect((await loadStore()).getState()).toMatchObject({
    messages: messages.slice(1),
    hasOlderMessages: true,
  });
});
