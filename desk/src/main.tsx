import "./styles.css";

import { QueryClientProvider } from "@tanstack/react-query";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { createBrowserRouter } from "react-router";
import { RouterProvider } from "react-router/dom";

import { queryClient } from "./api/query-client";
import { CrashPage, StartupPage } from "./app/fallback-pages";
import { LocalizationProvider } from "./preferences/localization-provider";

// Two lazy routes, so that a customer downloads none of the dispatcher's screens.
const router = createBrowserRouter(
  [
    {
      HydrateFallback: StartupPage,
      ErrorBoundary: CrashPage,
      children: [
        {
          path: "track/:token",
          lazy: { Component: async () => (await import("./customer/tracking-page")).TrackingPage },
        },
        { path: "*", lazy: { Component: async () => (await import("./app/desk-routes")).DeskRoutes } },
      ],
    },
  ],
  { basename: "/desk" },
);

const rootElement = document.getElementById("root");
if (!rootElement) throw new Error('index.html has no element with id "root"');

createRoot(rootElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <LocalizationProvider>
        <RouterProvider router={router} />
      </LocalizationProvider>
    </QueryClientProvider>
  </StrictMode>,
);
