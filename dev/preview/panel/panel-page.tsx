import { type ReactElement, useEffect, useRef, useState } from "react";

import { BrandMark } from "@/components/ui/brand-mark";
import { DRIVER_ACCOUNT } from "@/dev/seed/accounts";
import { useTheme } from "@/hooks/use-theme";
import { getColorVariables } from "@/theme.config";

import type { PreviewHandle } from "../preview-handle";
import { ChoiceButtons, PanelButton, Section } from "./controls";
import { CameraSection, JoinLinkSection, PermissionSection, PhoneSection } from "./device-sections";
import { DriveSection, SkipSection, WeatherSection } from "./drive-sections";
import { NotificationSection } from "./notification-section";

const SIZE_OPTIONS = { "390 × 844": { width: 390, height: 844 }, "360 × 640": { width: 360, height: 640 } };
const SCHEME_OPTIONS = { Light: "light", Dark: "dark" } as const;
/** The bezel and the page margin, above and below the screen together. */
const FRAME_MARGIN_PX = 56;
const HANDLE_POLL_INTERVAL_MS = 100;

function selectFittingSize(): { width: number; height: number } {
  const regularSize = SIZE_OPTIONS["390 × 844"];
  return window.innerHeight >= regularSize.height + FRAME_MARGIN_PX ? regularSize : SIZE_OPTIONS["360 × 640"];
}

export function PanelPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<PreviewHandle>();
  const [size, setSize] = useState(selectFittingSize);
  const [scheme, setScheme] = useState(useTheme().scheme);

  // The handle is replaced whenever the frame reloads, which Metro also does after an edit.
  useEffect(() => {
    const timer = setInterval(
      () => setPreview(frameRef.current?.contentWindow?.kilopostPreview),
      HANDLE_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  async function reinstallApp(): Promise<void> {
    await preview?.services.dispose();
    localStorage.clear();
    restartApp();
  }

  return (
    <div
      className="flex h-full w-full items-start gap-6 overflow-auto bg-background p-5 text-sm text-text [justify-content:safe_center]"
      // A frame's prefers-color-scheme follows the color-scheme of the page that embeds it.
      style={{ ...getColorVariables(scheme), colorScheme: scheme }}
    >
      <iframe
        ref={frameRef}
        title="Phone"
        src={`?app&${location.search.slice(1)}`}
        {...size}
        onLoad={() => setPreview(undefined)}
        className="sticky top-0 box-content shrink-0 rounded-[40px] border-8 border-scrim ring-1 ring-mapBorder"
      />
      <div className="min-w-80 max-w-[800px] flex-1">
        <header className="mb-4 flex items-center gap-3">
          <BrandMark />
          <div>
            <h1 className="text-xl font-extrabold">Kilopost preview</h1>
            <p className="text-textSecondary">
              Sign in as <b className="select-all text-text">{DRIVER_ACCOUNT.email}</b> with the password{" "}
              <b className="select-all text-text">{DRIVER_ACCOUNT.password}</b>
            </p>
          </div>
        </header>
        {preview && (
          <div className="flex flex-wrap gap-x-3">
            <div className="min-w-0 flex-1 basis-80">
              <DriveSection preview={preview} />
              <SkipSection preview={preview} />
              <WeatherSection preview={preview} />
              <NotificationSection preview={preview} />
            </div>
            <div className="min-w-0 flex-1 basis-80">
              <PhoneSection preview={preview} />
              <PermissionSection preview={preview} />
              <CameraSection preview={preview} />
              <JoinLinkSection preview={preview} />
              <Section title="Screen and app">
                <ChoiceButtons options={SIZE_OPTIONS} value={size} onChange={setSize} />
                <ChoiceButtons options={SCHEME_OPTIONS} value={scheme} onChange={setScheme} />
                <PanelButton label="Restart app" onClick={restartApp} />
                <PanelButton label="Reinstall app" onClick={reinstallApp} />
              </Section>
            </div>
          </div>
        )}
      </div>
    </div>
  );
}
