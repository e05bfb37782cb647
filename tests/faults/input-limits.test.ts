import { once } from "node:events";
import { Readable } from "node:stream";

import type { ErrorCode } from "@/common/api";
import { type LoadClient, signInOperator } from "@/tests/support/installation/load-client";
import { seedTrucks } from "@/tests/support/installation/seed-fleet";
import type { Truck } from "@/tests/support/installation/truck";

import { openRawSocket, sendFrame } from "./support/raw-socket";
import { retryUntilAcknowledged } from "./support/retry";
import { MEMORY_LIMIT_BYTES, startTestInstallation } from "./support/test-installation";

type BodyFactory = () => Buffer | Readable | string;

/** Together, the clients of one test send about twice the server's memory limit. */
const CLIENT_COUNT = 25;
const OVERSIZED_CONTENT = Buffer.alloc(20_000_000, " ");
/** Below the server's read timeout, so that a refusal cannot be a timeout. */
const REFUSAL_TIMEOUT_MS = 15_000;
const CLOSE_CODES = { reset: 1006, invalidPayload: 1007, tooBig: 1009 };
const JSON_TYPE = "application/json";
const FORM_TYPE = "multipart/form-data; boundary=x";

let operator: LoadClient;
let truck: Truck;

beforeEach(async () => {
  const installation = await startTestInstallation();
  const replica = await installation.startReplica();
  operator = await signInOperator(replica.url);
  truck = (await seedTrucks(installation, replica.url, { truckCount: 1, fixCount: 1 }))[0]!;
  await replica.limitMemory(MEMORY_LIMIT_BYTES);
});

function buildNestedArrays(depth: number): string {
  return "[".repeat(depth) + "]".repeat(depth);
}

/** Defines a test in which many clients run `expectRefusal` at once, after which the server must still work. */
function testRefusal(title: string, expectRefusal: () => Promise<void>): void {
  it(
    title,
    async () => {
      await Promise.all(Array.from({ length: CLIENT_COUNT }, expectRefusal));

      expect(await truck.sendBatch(truck.generateBatch(1))).toMatchObject({ storedCount: 1 });
    },
    REFUSAL_TIMEOUT_MS,
  );
}

async function expectErrorCode(
  path: string,
  contentType: string,
  createBody: BodyFactory,
  code: ErrorCode,
): Promise<void> {
  const response = retryUntilAcknowledged(() =>
    operator.sendRequest({ method: "POST", path, body: createBody() }, { "content-type": contentType }),
  );
  await expect(response).rejects.toMatchObject({ details: { code } });
}

async function expectCloseCode(frame: Buffer | string, expectedCodes: number[]): Promise<void> {
  const socket = await openRawSocket(operator);
  socket.send(frame);
  const [closeCode] = await once(socket, "close");
  expect(expectedCodes).toContain(closeCode);
}

testRefusal("refuses an oversized body on a public route", () =>
  expectErrorCode("/auth/login", JSON_TYPE, () => OVERSIZED_CONTENT, "request_too_large"),
);

testRefusal("refuses an oversized body that declares no length", () =>
  expectErrorCode("/deliveries", JSON_TYPE, () => Readable.from([OVERSIZED_CONTENT]), "request_too_large"),
);

testRefusal("refuses an oversized photo", () =>
  expectErrorCode(`${truck.deliveryPath}/photos`, FORM_TYPE, () => OVERSIZED_CONTENT, "photo_too_large"),
);

testRefusal("refuses an oversized photo that declares no length", () =>
  expectErrorCode(
    `${truck.deliveryPath}/photos`,
    FORM_TYPE,
    () => Readable.from([OVERSIZED_CONTENT]),
    "photo_too_large",
  ),
);

testRefusal("refuses a body nested a million levels deep", () =>
  expectErrorCode("/deliveries", JSON_TYPE, () => buildNestedArrays(1_000_000), "invalid_request"),
);

// The server leaves the frame unread, so the connection's reset can overtake its close code.
testRefusal("closes a socket that sends an oversized frame", () =>
  expectCloseCode(OVERSIZED_CONTENT, [CLOSE_CODES.tooBig, CLOSE_CODES.reset]),
);

testRefusal("closes a socket that sends a frame nested 16,000 levels deep", () =>
  expectCloseCode(`{"event":"room:join","data":${buildNestedArrays(16_000)}}`, [CLOSE_CODES.invalidPayload]),
);

testRefusal("refuses frame data nested 1,000 levels deep", async () => {
  const data = { room: "fleet", padding: JSON.parse(buildNestedArrays(1_000)) };
  const ack = await sendFrame(await openRawSocket(operator), "room:join", data);
  expect(ack.error?.code).toBe("invalid_request");
});
