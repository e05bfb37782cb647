import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { TRUCK_SPEED_KMH } from "@/dev/simulated-truck";
import type { WeatherPreset } from "@/dev/weather-conditions";
import { selectIsTracking } from "@/lib/delivery/delivery-selectors";

import type { PreviewHandle } from "../preview-handle";
import { ChoiceButtons, PanelButton, Section } from "./controls";

/** The fastest option stays below the app's plausibility limit of 200 km/h. */
const SPEED_OPTIONS = {
  Parked: 0,
  "30 km/h": 30,
  [`${TRUCK_SPEED_KMH} km/h`]: TRUCK_SPEED_KMH,
  "190 km/h": 190,
};
const REWIND_HOURS = 16;
const SKIP_DISTANCES_KM = [10, 100];
const SKIP_PARKING_MINUTES = 50;

const WEATHER_OPTIONS: Record<string, WeatherPreset | null> = {
  "From server": null,
  Clear: "clear",
  Ice: "ice_risk",
  Fog: "low_visibility",
  Wind: "strong_wind",
  "Heavy rain": "heavy_rain",
};

export function DriveSection({ preview: { truck } }: { preview: PreviewHandle }): ReactElement {
  const [speedKmh, setSpeedKmh] = useState(truck.speedKmh);

  function changeSpeed(nextSpeedKmh: number): void {
    truck.setSpeed(nextSpeedKmh);
    setSpeedKmh(nextSpeedKmh);
  }

  return (
    <Section title="Drive" hint="After Start, the truck follows the delivery's route in real time.">
      <ChoiceButtons options={SPEED_OPTIONS} value={speedKmh} onChange={changeSpeed} />
    </Section>
  );
}

export function SkipSection({ preview: { truck, services } }: { preview: PreviewHandle }): ReactElement {
  const isTracking = useStore(services.store, selectIsTracking);
  const [lagMs, setLagMs] = useState(truck.clockLagMs);
  const [isSkipping, setIsSkipping] = useState(false);
  const isRewound = lagMs >= MINUTE_MS;
  const canSkip = isTracking && isRewound && !isSkipping;

  async function changeTime(change: () => void | Promise<void>): Promise<void> {
    setIsSkipping(true);
    await change();
    setLagMs(truck.clockLagMs);
    setIsSkipping(false);
  }

  const hint = isRewound
    ? `The phone's clock is ${(lagMs / HOUR_MS).toFixed(1)} h behind. Each skip uses up part of that.`
    : "Positions cannot be dated in the future. To skip ahead, set the phone's clock back before Start.";
  return (
    <Section title="Skip ahead" hint={hint}>
      <PanelButton
        label={`Clock −${REWIND_HOURS} h`}
        isSelected={isRewound}
        isDisabled={isSkipping || (isTracking && !isRewound)}
        onClick={() => changeTime(() => truck.rewindClock(isRewound ? 0 : REWIND_HOURS * HOUR_MS))}
      />
      {SKIP_DISTANCES_KM.map((distanceKm) => (
        <PanelButton
          key={distanceKm}
          label={`+${distanceKm} km`}
          isDisabled={!canSkip}
          onClick={() => changeTime(() => truck.skipDistance(distanceKm))}
        />
      ))}
      <PanelButton
        label={`Park ${SKIP_PARKING_MINUTES} min`}
        isDisabled={!canSkip}
        onClick={() => changeTime(() => truck.skipTime(SKIP_PARKING_MINUTES * MINUTE_MS))}
      />
    </Section>
  );
}

export function WeatherSection({ preview }: { preview: PreviewHandle }): ReactElement {
  const [preset, setPreset] = useState<WeatherPreset | null>(null);

  function changeWeather(nextPreset: WeatherPreset | null): void {
    void preview.setWeather(nextPreset);
    setPreset(nextPreset);
  }

  return (
    <Section title="Weather" hint="The app repeats a warning only after 3 hours.">
      <ChoiceButtons options={WEATHER_OPTIONS} value={preset} onChange={changeWeather} />
    </Section>
  );
}
