import type { ComponentType } from "react";

import { AppRoot } from "@/app/app-root";

import { createPreview } from "./create-preview";
import { PreviewCamera } from "./preview-camera";
import { PreviewMap } from "./preview-map";
import { SystemBars } from "./system-bars";

const COMPONENTS = { Map: PreviewMap, Camera: PreviewCamera };

/** The app on a fake phone, filling the viewport. */
export function createPhonePage(serverUrl: string): ComponentType {
  const preview = createPreview(serverUrl);
  void preview.services.ready.then(() => (window.kilopostPreview = preview));

  return function PhonePage() {
    return (
      <>
        <AppRoot services={preview.services} components={COMPONENTS} />
        <SystemBars store={preview.services.store} />
      </>
    );
  };
}
