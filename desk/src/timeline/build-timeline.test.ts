import type { AlertEvent, ChatMessage, Delivery } from "@/common/api";
import {
  buildAlert,
  buildDelivery,
  buildMessage,
  buildPoint,
  NOW,
  NOW_MS,
} from "@/tests/fixtures/api-fixtures";
import { buildProblem, buildStatusChange, ENGLISH, getOffsetTime } from "@/tests/fixtures/desk-fixtures";

import { buildTimeline } from "./build-timeline";

/** Omits the last entry, which is always the creation. */
function buildEntries(delivery: Partial<Delivery>, alerts: AlertEvent[] = [], messages: ChatMessage[] = []) {
  return buildTimeline(
    { ...ENGLISH, nowMs: NOW_MS },
    { delivery: buildDelivery(delivery), alerts, messages },
  ).slice(0, -1);
}

describe("buildTimeline", () => {
  it("orders entries by when they occurred, not by when they arrived", () => {
    const start = buildStatusChange({
      from: "CHECKLIST_DONE",
      to: "IN_TRANSIT",
      occurredAt: getOffsetTime(-90),
    });
    const alert = buildAlert({
      type: "weather",
      params: { warning: "ice_risk" },
      occurredAt: getOffsetTime(-10),
    });
    const photo = buildMessage({ senderRole: "driver", imageUrl: "/photo", occurredAt: getOffsetTime(-20) });

    const entries = buildEntries({ statusChanges: [start] }, [alert], [photo]);

    expect(entries.map(({ title }) => title)).toEqual([
      "Ice risk",
      "Photo from the driver",
      "Delivery started",
    ]);
  });

  it("measures a stop until the next applied change", () => {
    const statusChanges = [
      buildStatusChange({ id: "stop", occurredAt: getOffsetTime(-47) }),
      buildStatusChange({
        id: "update",
        from: "STOPPED",
        outcome: "repeated",
        occurredAt: getOffsetTime(-30),
      }),
      buildStatusChange({ id: "resume", from: "STOPPED", to: "IN_TRANSIT" }),
    ];

    expect(buildEntries({ statusChanges }).at(-1)?.title).toMatch(/^Stopped for 47\smin$/);
  });

  it("keeps the note and photo of a rejected change", () => {
    const change = buildStatusChange({
      to: "PROBLEM",
      outcome: "rejected",
      note: "Flat tyre",
      photoUrl: "/photo",
    });

    expect(buildEntries({ statusChanges: [change] })).toMatchObject([
      { title: "Too late to apply: Problem", note: "Flat tyre", photoUrl: "/photo" },
    ]);
  });

  it("counts the late positions of a resolved signal loss", () => {
    const [entry] = buildEntries({ problems: [buildProblem({ resolvedAt: NOW, lateFixCount: 121 })] });

    expect(entry?.detail).toContain("121 positions arrived late");
  });

  it("gives the waiting time at a stop", () => {
    const [entry] = buildEntries({
      points: [buildPoint({ type: "task", arrivedAt: getOffsetTime(-35), departedAt: NOW })],
    });

    expect(entry?.detail).toMatch(/^Left after 35\smin$/);
  });

  it("omits the alerts that repeat a status change or problem", () => {
    expect(buildEntries({}, [buildAlert({ type: "status" }), buildAlert({ type: "problem" })])).toEqual([]);
  });

  it("omits messages without a photo", () => {
    expect(buildEntries({}, [], [buildMessage({ imageUrl: null })])).toEqual([]);
  });
});
