import type { Unsubscribe } from "@/lib/device/unsubscribe";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";

import type { Command } from "./command";

/** Deletes the files of actions that were never stored. It must finish before a new action can store a photo. */
export async function deleteOrphanedPhotos(runtime: Runtime): Promise<void> {
  await deleteUnreferencedPhotos(runtime, await runtime.device.photos.listPhotos());
}

/** Deletes a photo's file when its command leaves the outbox. */
export function watchOutboxPhotos(runtime: Runtime): Unsubscribe {
  return runtime.store.subscribe(
    (state) => state.outbox,
    (_outbox, previousOutbox) => {
      deleteUnreferencedPhotos(runtime, listFileNames(previousOutbox)).catch(
        logFailure("delete sent photos"),
      );
    },
  );
}

async function deleteUnreferencedPhotos({ device, store }: Runtime, fileNames: string[]): Promise<void> {
  const referencedFileNames = new Set(listFileNames(store.getState().outbox));
  const unreferencedFileNames = fileNames.filter((fileName) => !referencedFileNames.has(fileName));
  await Promise.all(unreferencedFileNames.map((fileName) => device.photos.deletePhoto(fileName)));
}

function listFileNames(commands: Command[]): string[] {
  return commands.flatMap((command) => command.photo?.fileName ?? []);
}
