import { buildPoint } from "@/tests/fixtures/api-fixtures";
import { buildRouteLine } from "@/tests/fixtures/build-fix";
import { joinFakeDelivery } from "@/tests/fixtures/fake-api-trip";

it("keeps each row of the largest delivery within Android's limit of 2 MB", async () => {
  const { phone } = await joinFakeDelivery({
    routeLine: buildRouteLine(...Array.from({ length: 20_000 }, (_item, index) => index * 100)),
    points: Array.from({ length: 500 }, () => buildPoint({ name: "ї".repeat(120), note: "ї".repeat(1_000) })),
  });

  const rowSizes = [...phone.device.storage.rows.values()].map((row) => Buffer.byteLength(row));

  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
});
