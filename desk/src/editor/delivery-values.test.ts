import { buildChecklistItem, buildDelivery, buildPoint, NOW } from "@/tests/fixtures/api-fixtures";

import {
  createDuplicateValues,
  createEditValues,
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
  const initialValues = createEditValues(DELIVERY);

  it("contains only the changed fields", () => {
    expect(toDeliveryUpdate(initialValues, { ...initialValues, title: "Return load" })).toEqual({
      title: "Return load",
    });
  });

  it("ignores a blank checklist row", () => {
    const checklist = [...initialValues.checklist, { label: " ", requiresPhoto: false }];

    expect(toDeliveryUpdate(initialValues, { ...initialValues, checklist })).toEqual({});
  });

  it("keeps the ID and due time of a renamed stop", () => {
    const stops = initialValues.stops.map((stop) => ({ ...stop, name: "Gate 4" }));

    expect(toDeliveryUpdate(initialValues, { ...initialValues, stops }).points).toMatchObject([
      { id: "depot", name: "Gate 4", dueAt: NOW },
    ]);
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
