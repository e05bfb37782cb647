import { test as setUp } from "@playwright/test";

import { buildDesk } from "@/dev/stack/build-desk";

import { getBuildPath } from "../test-run";

setUp("build the desk", () => buildDesk(getBuildPath("desk")));
