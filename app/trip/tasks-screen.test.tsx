import { screen } from "@testing-library/react-native";

import type { Point } from "@/common/api";
import { buildPoint, ORIGIN } from "@/tests/fixtures/api-fixtures";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import { renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { openTab, tapButton } from "@/tests/fixtures/user-actions";

silenceWarnings();

async function renderTasks(points: Partial<Point>[]): Promise<TestPhone> {
  const { phone } = await startFakeTrip({
    points: points.map((point, sortIndex) =>
      buildPoint({ name: `Stop ${sortIndex + 1}`, sortIndex, ...point }),
    ),
  });
  await renderApp(phone);
  await openTab("Tasks");
  return phone;
}

it("marks the next stop done", async () => {
  await renderTasks([{}, {}]);

  await tapButton("Mark done");

  expect(await screen.findByText("1 of 2 stops done")).toBeOnTheScreen();
});

it("undoes Mark done from the same card", async () => {
  await renderTasks([{}, {}]);
  await tapButton("Mark done");

  await tapButton("Undo");

  expect(await screen.findByText("0 of 2 stops done")).toBeOnTheScreen();
});

it("undoes an earlier stop from its row", async () => {
  await renderTasks([{ state: "done" }, {}]);

  await tapButton("Stop 1");
  await tapButton("Undo");

  expect(await screen.findByText("0 of 2 stops done")).toBeOnTheScreen();
});

it("hands the selected stop to the map app", async () => {
  const phone = await renderTasks([{}, {}]);

  await tapButton("Stop 2");
  await tapButton("Navigate");

  expect(phone.device.links.openedDestinations).toEqual([{ name: "Stop 2", ...ORIGIN }]);
});

it("collapses earlier stops until the driver asks for them", async () => {
  await renderTasks([...Array(6).fill({ state: "done" }), {}]);
  expect(screen.queryByText("Stop 1")).not.toBeOnTheScreen();

  await tapButton(/^Show earlier/);

  expect(screen.getByText("Stop 1")).toBeOnTheScreen();
});

it("does not render the end of a list of 500 stops", async () => {
  await renderTasks(Array(500).fill({}));

  expect(screen.getByText("Stop 1")).toBeOnTheScreen();
  expect(screen.queryByText("Stop 500")).not.toBeOnTheScreen();
});
