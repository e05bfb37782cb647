import { DRIVER_ACCOUNT, OPERATOR_ACCOUNT } from "@/dev/seed/accounts";
import { SAMPLE_DELIVERIES } from "@/dev/seed/sample-deliveries";
import { createGpx } from "@/tests/browser/desk/samples";

import { expect, test } from "./fixtures";

const { title, routeLine, points } = SAMPLE_DELIVERIES.durenAntwerp;

test("a dispatcher and a new driver work one delivery from its creation to the summary", async ({
  desk,
  phone,
}) => {
  const deskDetail = desk.page.getByLabel("Delivery details");
  await phone.rewindClockFor(25);

  await test.step("the dispatcher signs in", async () => {
    await desk.page.goto("/desk/");
    await desk.getField("E-mail").fill(OPERATOR_ACCOUNT.email);
    await desk.getField("Password").fill(OPERATOR_ACCOUNT.password);
    await desk.getButton("Sign in").click();
  });

  await test.step("the dispatcher creates a delivery", async () => {
    await desk.page.getByRole("link", { name: "New delivery" }).first().click();
    await desk.getField("Title").fill(title);
    await desk.getField("Delivery code").fill("ANT2027");
    await desk.pickFile("route.gpx", createGpx(routeLine, points));
    await expect(desk.page.getByText("Aachen")).toBeVisible();
    await desk.getButton("Add item").click();
    await desk.getField("Item 1").fill("Cargo secured");
    await desk.getField("With photo").click();
    await desk.getButton("Create delivery").click();
    await expect(desk.page.getByRole("dialog")).toContainText("ANT2027");
    await desk.page.keyboard.press("Escape");
  });

  await test.step("the driver creates an account", async () => {
    await phone.tapButton("Skip");
    await phone.tapButton("Create account");
    await phone.fillField("Your name", DRIVER_ACCOUNT.displayName);
    await phone.fillField("E-mail", DRIVER_ACCOUNT.email);
    await phone.fillField("Password", DRIVER_ACCOUNT.password);
    await phone.tapButton("Create account");
  });

  await test.step("the driver joins, passes the checklist and starts", async () => {
    await phone.fillField("Delivery code", "ant2027");
    await phone.tapButton("Join");
    await phone.tapButton("Take photo: Cargo secured");
    await phone.tapButton("Take the photo");
    await phone.tapButton("Use photo");
    await phone.tapButton("Start");
    await phone.tapButton("Start delivery");
    await expect(deskDetail).toContainText("In transit");
    await expect(deskDetail).toContainText(DRIVER_ACCOUNT.displayName);
  });

  await test.step("the driver completes a task, and the desk follows the truck", async () => {
    await phone.driveDistance(1.4);
    await phone.tapButton("Mark done");
    await phone.driveDistance(23.6);
    await expect(deskDetail).toContainText("Marked as done");
    await expect(deskDetail).toContainText(/25\skm/);
  });

  await test.step("the dispatcher's status change reaches the driver", async () => {
    await desk.getButton("Change status").click();
    await desk.page.getByRole("dialog").getByText("Delayed").click();
    await desk.getButton("Confirm: Delayed").click();
    await expect(phone.getText(/^Delayed$/)).toBeVisible();
  });

  await test.step("the driver unloads and closes the summary", async () => {
    await phone.tapButton("Change status");
    await phone.page.getByRole("radio", { name: "Unloaded" }).click();
    await phone.tapButton("Confirm: Unloaded");
    await phone.tapButton("Yes, it is unloaded");
    await expect(phone.getText("Delivered")).toBeVisible();
    await expect(phone.getText(/^25\skm$/)).toBeVisible();
    await expect(deskDetail).toContainText("Unloaded");
    await phone.tapButton("Done");
    await expect(phone.getText("Enter your delivery code")).toBeVisible();
  });
});
