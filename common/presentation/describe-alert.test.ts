import { createTestFormatContext } from "@/tests/support/format-context";

import { describeAlert } from "./describe-alert";

it("names a border's countries in the reader's language", () => {
  const params = { pointName: "Poland → Germany", fromCountry: "PL", toCountry: "DE", distanceKm: 30 };

  const description = describeAlert(createTestFormatContext({ language: "pl" }), { type: "border", params });

  expect(description).toMatchObject({ title: "Granica za 30\u00A0km", detail: "Polska → Niemcy" });
});

it("gives the distance to weather ahead in the reader's units", () => {
  const params = { warning: "ice_risk", distanceKm: 60 } as const;

  const description = describeAlert(createTestFormatContext({ units: "mi" }), { type: "weather", params });

  expect(description.title).toBe("Ice risk in 37\u00A0mi");
});

it("names the operator who changed the status", () => {
  const params = { status: "DELAYED", by: "operator", actorName: "Night desk" } as const;

  const description = describeAlert(createTestFormatContext(), { type: "status", params });

  expect(description).toMatchObject({
    title: "Status set to Delayed",
    detail: "By the dispatcher, Night desk",
  });
});
