import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { MdAdd, MdBlock, MdCheck, MdLogout, MdPhotoCamera } from "react-icons/md";

import type { AlertEvent, ChatMessage, ChecklistItem, Delivery, Point, Problem } from "@/common/api";
import { isOperatorPoint } from "@/common/delivery/points";
import { joinDetails } from "@/common/format/join-details";
import { formatDateTime, formatElapsedTime } from "@/common/format/times";
import { PROBLEM_APPEARANCE } from "@/common/presentation/appearance";
import { describeAlert } from "@/common/presentation/describe-alert";
import { formatProblemTitle } from "@/common/presentation/describe-problem";
import { describeCause } from "@/desk/src/problems/describe-cause";
import { SHARED_ICONS } from "@/desk/src/ui/shared-icons";

import { createStatusEntries } from "./status-entries";
import type { TimelineContext, TimelineEntry } from "./timeline-entry";

interface TimelineSources {
  delivery: Delivery;
  alerts: AlertEvent[];
  messages: ChatMessage[];
}

/** Everything that has happened on a delivery, newest first. Open problems are shown above it. */
export function buildTimeline(
  context: TimelineContext,
  { delivery, alerts, messages }: TimelineSources,
): TimelineEntry[] {
  const entries = [
    ...delivery.checklist.flatMap((item) => createChecklistEntries(context, item)),
    ...createStatusEntries(context, delivery),
    ...delivery.problems.flatMap((problem) => createProblemEntries(context, problem)),
    ...alerts.flatMap((alert) => createAlertEntries(context, alert)),
    ...delivery.points.filter(isOperatorPoint).flatMap((point) => createPointEntries(context, point)),
    ...messages.flatMap((message) => createMessageEntries(context, message)),
    ...createCancellationEntries(context, delivery),
  ];
  // Reversing a stable sort puts the later of two simultaneous entries first.
  entries.sort((first, second) => Date.parse(first.at) - Date.parse(second.at)).reverse();
  return [...entries, createCreationEntry(context, delivery)];
}

function createCreationEntry({ t }: TimelineContext, { createdAt, operator }: Delivery): TimelineEntry {
  const title = t("timeline.created");
  return {
    key: "created",
    at: createdAt,
    icon: MdAdd,
    tone: "textSecondary",
    title,
    detail: operator?.displayName,
  };
}

function createCancellationEntries({ t }: TimelineContext, { cancelledAt }: Delivery): TimelineEntry[] {
  if (!cancelledAt) return [];
  return [
    { key: "cancelled", at: cancelledAt, icon: MdBlock, tone: "danger", title: t("timeline.cancelled") },
  ];
}

function createChecklistEntries(
  { t }: TimelineContext,
  { id, label, doneAt, photoUrl }: ChecklistItem,
): TimelineEntry[] {
  if (!doneAt || !photoUrl) return [];
  return [
    {
      key: id,
      at: doneAt,
      icon: MdPhotoCamera,
      tone: "brandText",
      title: label,
      detail: t("timeline.checklistPhoto"),
      photoUrl,
    },
  ];
}

function createProblemEntries(context: TimelineContext, problem: Problem): TimelineEntry[] {
  const { t, format, nowMs } = context;
  if (!problem.resolvedAt) return [];
  const { icon, tone } = PROBLEM_APPEARANCE[problem.kind];
  const detail = joinDetails(
    t("problems.resolvedAt", { time: formatDateTime(format, problem.resolvedAt, nowMs) }),
    problem.lateFixCount
      ? t("timeline.lateFixes", { count: problem.lateFixCount })
      : describeCause(context, problem),
  );
  return [
    {
      key: problem.id,
      at: problem.startedAt,
      icon: SHARED_ICONS[icon],
      tone,
      title: formatProblemTitle(format, problem, nowMs),
      detail,
    },
  ];
}

function createAlertEntries({ t, format }: TimelineContext, alert: AlertEvent): TimelineEntry[] {
  // These two types only tell the driver of a status change or problem, which has its own entry.
  if (alert.type === "status" || alert.type === "problem") return [];
  const { icon, tone, title, detail } = describeAlert(format, alert);
  return [
    {
      key: alert.id,
      at: alert.occurredAt,
      icon: SHARED_ICONS[icon],
      tone,
      title,
      detail: joinDetails(detail, t("timeline.driverWarned")),
    },
  ];
}

function createPointEntries(
  { t, format }: TimelineContext,
  { id, name, arrivedAt, departedAt, doneAt, late }: Point,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  if (doneAt)
    entries.push({
      key: `${id}:done`,
      at: doneAt,
      icon: MdCheck,
      tone: "success",
      title: name,
      detail: joinDetails(t("timeline.stopDone"), late && t("chat.late")),
    });
  if (arrivedAt && departedAt) {
    const duration = formatElapsedTime(format, arrivedAt, departedAt);
    const hasWaited = differenceInMinutes(departedAt, arrivedAt) > 0;
    const detail = hasWaited ? t("timeline.leftAfter", { duration }) : format.t("pointState.passed");
    entries.push({
      key: `${id}:departed`,
      at: departedAt,
      icon: MdLogout,
      tone: "textSecondary",
      title: name,
      detail,
    });
  }
  return entries;
}

function createMessageEntries({ t }: TimelineContext, message: ChatMessage): TimelineEntry[] {
  if (!message.imageUrl) return [];
  return [
    {
      key: message.id,
      at: message.occurredAt,
      icon: MdPhotoCamera,
      tone: "brandText",
      title: t(`timeline.photoFrom.${message.senderRole}`),
      detail: joinDetails(t("timeline.inChat"), message.late && t("chat.late")),
      note: message.text,
      photoUrl: message.imageUrl,
    },
  ];
}
