import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/api/openapi.yaml",
  output: "common/api/generated",
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    { name: "@hey-api/typescript", enums: false },
    { name: "@hey-api/sdk", auth: false, client: false },
    { name: "@hey-api/schemas", type: "form" },
  ],
});
