import type { ErrorCode } from "@/common/api";
import { MAX_STORED_REJECTIONS } from "@/constants/sync";
import type { StateChange } from "@/lib/state/app-store";

import type { Command, Rejection } from "./command";

/** The commands that the driver issued. They cannot act on the rejection of an automatic command. */
const REJECTION_SUBJECTS = ["checklist", "status", "pointState", "message", "leave"] as const;

export function updateCommand(
  clientId: string,
  changes: Partial<Pick<Command, "photo" | "isAcknowledged">>,
): StateChange {
  return ({ outbox }) => ({
    outbox: outbox.map((command) => (command.clientId === clientId ? { ...command, ...changes } : command)),
  });
}

export function removeCommands(commands: Command[]): StateChange {
  const clientIds = new Set(commands.map((command) => command.clientId));
  return ({ outbox }) => ({ outbox: outbox.filter((queued) => !clientIds.has(queued.clientId)) });
}

export function acknowledgeCommand(command: Command): StateChange {
  return (state) => {
    const isDisplayed = command.deliveryId === state.snapshot?.id && command.accountId === state.user?.id;
    const change = isDisplayed
      ? updateCommand(command.clientId, { isAcknowledged: true })
      : removeCommands([command]);
    return change(state);
  };
}

export function rejectCommand(command: Command, errorCode: ErrorCode): StateChange {
  const subject = REJECTION_SUBJECTS.find((kind) => kind === command.kind);
  if (!subject) return removeCommands([command]);
  const rejection = { ...describeCommand(command), clientId: command.clientId, subject, errorCode };
  return (state) => ({
    ...removeCommands([command])(state),
    rejections: appendRejection(state.rejections, rejection),
  });
}

/** A status change is still sent without its photo; any other command needs it. */
export function rejectPhoto(command: Command, errorCode: ErrorCode): StateChange {
  if (command.kind !== "status" || !command.photo) return rejectCommand(command, errorCode);
  const { clientId } = command.photo;
  const rejection: Rejection = { ...describeCommand(command), clientId, subject: "photo", errorCode };
  return (state) => ({
    ...updateCommand(command.clientId, { photo: null })(state),
    rejections: appendRejection(state.rejections, rejection),
  });
}

function appendRejection(rejections: Rejection[], rejection: Rejection): Rejection[] {
  return [...rejections, rejection].slice(-MAX_STORED_REJECTIONS);
}

function describeCommand(command: Command): Pick<Rejection, "status" | "text"> {
  if (command.kind === "status") return { status: command.to, text: command.note };
  return { status: null, text: command.kind === "message" ? command.text : null };
}
