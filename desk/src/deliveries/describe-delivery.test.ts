import type { DeliveryListItem } from "@/common/api";
import { buildDelivery, NOW_MS } from "@/tests/fixtures/api-fixtures";
import { buildDeviceState, buildProblem, ENGLISH, getOffsetTime } from "@/tests/fixtures/desk-fixtures";

import { describeActivity, describeSituations } from "./describe-delivery";

function getSituationTexts(overrides: Partial<DeliveryListItem>) {
  const defaults = {
    needsAttention: false,
    openProblems: [],
    statusNote: null,
    unreadMessageCount: 0,
    lateByMinutes: null,
  };
  const item = {
    ...buildDelivery({ status: "IN_TRANSIT", statusSince: getOffsetTime(-8) }),
    ...defaults,
    ...overrides,
  };
  return describeSituations(ENGLISH, item, NOW_MS).map(({ text }) => text.replaceAll("\u00A0", " "));
}

describe("describeSituations", () => {
  it("says nothing about a punctual delivery in transit", () => {
    expect(getSituationTexts({ lateByMinutes: 0, statusNote: "Tyre changed" })).toEqual([]);
  });

  it.each([
    [{ batteryPercent: 4 }, "Battery was 4%"],
    [{ batteryPercent: 4, charging: true }, "Probably no coverage"],
    [{ batteryPercent: null }, "Probably no coverage"],
    [{ locationEnabled: false }, "Location was off"],
  ])("derives the cause of a lost signal from the device state %j", (device, cause) => {
    const openProblems = [buildProblem({ device: buildDeviceState(device) })];

    expect(getSituationTexts({ openProblems })).toEqual([`Signal lost for 22 min · ${cause}`]);
  });

  it("names the most severe of several problems", () => {
    const openProblems = [buildProblem({ kind: "low_battery" }), buildProblem({ kind: "unplanned_stop" })];

    expect(getSituationTexts({ openProblems })).toEqual(["Unplanned stop for 22 min · No reason given"]);
  });

  it("puts the driver's own report before a detected problem", () => {
    const texts = getSituationTexts({
      status: "PROBLEM",
      statusNote: "Flat tyre",
      openProblems: [buildProblem({ kind: "low_battery" })],
    });

    expect(texts).toEqual(["Flat tyre · 8 min ago", "Low battery for 22 min"]);
  });

  it("gives the end of a rest", () => {
    const texts = getSituationTexts({ status: "STOPPED", stopReason: "rest", stopUntil: getOffsetTime(30) });

    expect(texts).toEqual([expect.stringMatching(/^Resting until .*\d\d:\d\d$/)]);
  });

  it("reports a rest that has overrun", () => {
    const texts = getSituationTexts({ status: "STOPPED", stopReason: "rest", stopUntil: getOffsetTime(-25) });

    expect(texts).toEqual(["Stop overran by 25 min"]);
  });

  it("prefers lateness to a status note", () => {
    expect(getSituationTexts({ status: "DELAYED", statusNote: "Roadworks", lateByMinutes: 80 })).toEqual([
      "Late by 1 h 20 min",
    ]);
  });
});

describe("describeActivity", () => {
  it.each(["IN_TRANSIT", "STOPPED", "DELAYED", "PROBLEM", "BORDER_CROSSING"] as const)(
    "gives the last-seen age in %s",
    (status) => {
      const delivery = buildDelivery({ status, lastPositionAt: getOffsetTime(-3) });

      expect(describeActivity(ENGLISH, delivery, NOW_MS)).toMatch(/^Seen 3\smin ago$/);
    },
  );
});
