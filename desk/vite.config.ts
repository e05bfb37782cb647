import path from "node:path";

import react from "@vitejs/plugin-react";
import autoprefixer from "autoprefixer";
import tailwindcss from "tailwindcss";
import { defineConfig } from "vite";

const serverUrl = process.env.KILOPOST_SERVER_URL ?? "http://localhost:8080";

export default defineConfig({
  base: "/desk/",
  plugins: [react()],
  resolve: { alias: { "@": path.resolve(import.meta.dirname, "..") } },
  css: { postcss: { plugins: [tailwindcss(), autoprefixer()] } },
  // theme.config.js is CommonJS, which the development server converts only for listed modules.
  optimizeDeps: { include: ["@/theme.config"] },
  worker: { format: "es" },
  // MapLibre is a single 1 MB module, which loads after the first render.
  build: { chunkSizeWarningLimit: 1200 },
  server: { proxy: { "^/(?!desk/)": { target: serverUrl, ws: true } } },
});
