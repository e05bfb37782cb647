import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { watch } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import type { Photo } from "@/common/api";
import { generatePhoto } from "@/tests/support/installation/generate-photo";
import { seedTrucks } from "@/tests/support/installation/seed-fleet";
import { startTcpProxy } from "@/tests/support/tcp-proxy";

import { startFleetTraffic } from "./support/fleet-traffic";
import { retryUntilAcknowledged } from "./support/retry";
import { addCleanup, startTestInstallation } from "./support/test-installation";

const KILL_COUNT = 3;
const UPLOAD_COUNT = 16;

it("loses and doubles nothing when the server is killed during ingest", async () => {
  const installation = await startTestInstallation();
  const replica = await installation.startReplica();
  const traffic = await startFleetTraffic(installation, replica.url);

  for (let index = 0; index < KILL_COUNT; index++) {
    await replica.stop("SIGKILL");
    await replica.start();
    await traffic.waitForProgress();
  }

  await traffic.expectExactlyOnceDelivery();
  expect(traffic.failedRequestCount).toBeGreaterThan(0);
});

it("stores each photo once and complete when the server is killed while it writes uploads", async () => {
  const installation = await startTestInstallation();
  const replica = await installation.startReplica();
  const [truck] = await seedTrucks(installation, replica.url, { truckCount: 1, fixCount: 1 });
  const { client, deliveryId } = truck!;
  const file = await generatePhoto();
  const photos: Photo[] = [await client.uploadPhoto(deliveryId, randomUUID(), file)];
  const deliveryDirectory = path.join(installation.photoDirectory, deliveryId);
  const watcher = watch(deliveryDirectory);
  addCleanup(() => watcher.close());

  const uploads = Array.from({ length: UPLOAD_COUNT }, () => randomUUID()).map((clientId) =>
    retryUntilAcknowledged(async () => photos.push(await client.uploadPhoto(deliveryId, clientId, file))),
  );
  await once(watcher, "change");
  await replica.stop("SIGKILL");
  await replica.start();

  expect(Math.max(...(await Promise.all(uploads)))).toBeGreaterThan(0);
  const fileUrls = photos.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
  expect(await installation.runSql("SELECT id FROM photos")).toHaveLength(photos.length);
  expect(await readdir(deliveryDirectory)).toHaveLength(fileUrls.length);
  for (const url of fileUrls) {
    // Decoding rejects a truncated file.
    await expect(sharp(await client.getBytes(url)).stats()).resolves.toMatchObject({ isOpaque: true });
  }
});

it.each(["SIGTERM", "SIGKILL"] as const)("carries on with one of two replicas after %s", async (signal) => {
  const installation = await startTestInstallation();
  const replicas = [await installation.startReplica(), await installation.startReplica()];
  let connectionCount = 0;
  const loadBalancer = await startTcpProxy(() => replicas[connectionCount++ % replicas.length]!.url);
  addCleanup(loadBalancer.stop);
  const traffic = await startFleetTraffic(installation, loadBalancer.url);

  const stoppedReplica = replicas.pop()!;
  expect(await stoppedReplica.readMetric("kilopost_open_sockets")).toBeGreaterThan(0);
  await stoppedReplica.stop(signal);

  await traffic.expectExactlyOnceDelivery();
});
