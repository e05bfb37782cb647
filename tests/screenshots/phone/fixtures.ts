import { updateProfile } from "@/common/api";
import { MINUTE_MS } from "@/constants/time";
import { OPERATOR_ACCOUNT } from "@/dev/seed/accounts";
import { test as baseTest } from "@/tests/support/playwright/fixtures";

import { Phone } from "./phone";
import { Scenario } from "./scenario";

/** A test captures up to a dozen states, each in seven variants. */
const TEST_TIMEOUT_MS = 10 * MINUTE_MS;

export const test = baseTest.extend<{ phone: Phone; scenario: Scenario }>({
  async phone({ page, openPreview }, provide, testInfo) {
    testInfo.setTimeout(TEST_TIMEOUT_MS);
    await provide(await Phone.create(page, openPreview));
  },
  async scenario({ phone, operator, server }, provide) {
    await updateProfile({ client: operator.client, body: { phone: OPERATOR_ACCOUNT.phone } });
    await provide(new Scenario(phone, operator, server.url));
  },
});
