import { buildChecklistItem, buildDelivery, buildPoint, NOW } from "@/tests/fixtures/api-fixtures";

import {
  createDuplicateValues,
  createEditValues,
  type DeliveryValues,
  toDeliveryInput,
  toDeliveryUpdate,
} from "./delivery-values";

const DELIVERY = buildDelivery({
  checklist: [buildChecklistItem()],
  points: [
    buildPoint({ id: "depot", type: "task", generated: false, dueAt: NOW }),
    buildPoint({ id: "city", type: "city", generated: true }),
  ],
});

describe("toDeliveryUpdate", () => {
  const initial = createEditValues(DELIVERY);

  function createUpdate(changes: Partial<DeliveryValues>, current = initial) {
    return toDeliveryUpdate({ initial, edited: { ...initial, ...changes }, current });
  }

  it("contains only the changed fields", () => {
    expect(createUpdate({ title: "Return load" })).toEqual({
      title: "Return load",
    });
  });

  it("omits a field that only a colleague changed", () => {
    expect(createUpdate({}, { ...initial, title: "Return load", stops: [] })).toEqual({});
  });

  it("ignores a blank checklist row", () => {
    const checklist = [...initial.checklist, { label: " ", requiresPhoto: false }];

    expect(createUpdate({ checklist })).toEqual({});
  });

  it("keeps the ID and due time of a renamed stop", () => {
    const stops = initial.stops.map((stop) => ({ ...stop, name: "Gate 4" }));

    expect(createUpdate({ stops }).points).toMatchObject([{ id: "depot", name: "Gate 4", dueAt: NOW }]);
  });
});

describe("createDuplicateValues", () => {
  it("omits the code, IDs, due times and generated points", () => {
    expect(toDeliveryInput(createDuplicateValues(DELIVERY), [])).toMatchObject({
      code: null,
      points: [{ id: undefined, dueAt: null }],
      checklist: [{ id: undefined }],
    });
  });
});
