import { shallow } from "zustand/vanilla/shallow";

import type { AppState } from "@/lib/state/app-state";
import { createSelector } from "@/lib/state/create-selector";

import type { Command, CommandOfKind } from "./command";

/** The signed-in account's commands that the server has not yet accepted, oldest first. */
export const selectUnsentCommands = createSelector(
  [(state) => state.outbox, (state) => state.user?.id],
  (outbox, accountId) =>
    outbox.filter((command) => command.accountId === accountId && !command.isAcknowledged),
);

export const selectUnsentClientIds = createSelector(
  [selectUnsentCommands],
  (commands): ReadonlySet<string> => new Set(commands.map((command) => command.clientId)),
);

/** True while the server still counts a delivery as active that the driver has left or unloaded. */
export function selectHasUnsentEnding(state: AppState): boolean {
  return selectUnsentCommands(state).some(
    (command) => command.kind === "leave" || (command.kind === "status" && command.to === "UNLOADED"),
  );
}

/** Selects the current delivery's commands of `kinds`. Commands of other kinds leave the result's identity unchanged. */
export function createCommandSelector<Kind extends Command["kind"]>(
  kinds: Kind[],
): (state: AppState) => CommandOfKind<Kind>[] {
  return createSelector(
    [(state) => state.outbox, (state) => state.user?.id, (state) => state.snapshot?.id],
    (outbox, accountId, deliveryId) =>
      outbox
        .filter((command) => command.accountId === accountId && command.deliveryId === deliveryId)
        .filter((command): command is CommandOfKind<Kind> => kinds.some((kind) => kind === command.kind)),
    { memoizeOptions: { resultEqualityCheck: shallow } },
  );
}
