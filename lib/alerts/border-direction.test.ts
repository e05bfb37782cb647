import { buildPoint } from "@/tests/fixtures/api-fixtures";
import { buildPosition } from "@/tests/fixtures/build-fix";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";

const BORDER = buildPoint({
  ...buildPosition(3_000),
  type: "border",
  radiusM: 1_000,
  fromCountry: "PL",
  toCountry: "DE",
});

it.each([
  { side: "opposite", turnEastM: 6_000, expected: "Germany → Poland" },
  { side: "same", turnEastM: 0, expected: "Poland → Germany" },
])("announces $expected for a second entry from the $side side", async ({ turnEastM, expected }) => {
  const { phone } = await startFakeTrip({ points: [BORDER] });
  await phone.driveTo(3_000);
  await phone.driveTo(turnEastM);
  await phone.restartApp();

  await phone.driveTo(3_000);

  expect(phone.device.notifications.shown.map(({ body }) => body)).toEqual([
    expect.stringContaining("Poland → Germany"),
    expect.stringContaining(expected),
  ]);
});
