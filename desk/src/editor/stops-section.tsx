import { type KeyboardEvent, type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { MdAddLocationAlt } from "react-icons/md";

import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { formatCoordinates, parseCoordinates } from "@/desk/src/stops/parse-coordinates";
import { SavedLocationChips, useSavedLocations } from "@/desk/src/stops/saved-locations";
import type { StopSource } from "@/desk/src/stops/stop-values";
import { Button } from "@/desk/src/ui/button";
import { ErrorNotice } from "@/desk/src/ui/notice";
import { SearchInput } from "@/desk/src/ui/search-input";

import type { DeliveryValues } from "./delivery-values";
import { EditorSection } from "./editor-section";
import { StopCard } from "./stop-card";
import type { StopList } from "./use-stop-list";

export function StopsSection({ stopList }: { stopList: StopList }): ReactElement {
  const { t } = useLocalization();
  const { errors } = useFormState<DeliveryValues>({ name: "stops" });
  return (
    <EditorSection
      title={t("detail.tab.stops")}
      description={t("editor.stopsDescription")}
      error={errors.stops}
    >
      {stopList.fields.length > 0 && (
        <ol className="space-y-2">
          {stopList.fields.map((field, index) => (
            <StopCard
              key={field.id}
              index={index}
              stopList={stopList}
              hasError={Boolean(errors.stops?.[index])}
            />
          ))}
        </ol>
      )}
      <StopSearch onAdd={(source) => stopList.addStop(source, "search")} />
    </EditorSection>
  );
}

function StopSearch({ onAdd }: { onAdd(source: StopSource): void }): ReactElement {
  const { t } = useLocalization();
  const [text, setText] = useState("");
  const { data: locations = [], error } = useSavedLocations(text);
  const position = parseCoordinates(text);
  const bestMatch = text.trim() ? (position ?? locations[0]) : undefined;

  function addStop(source: StopSource): void {
    setText("");
    onAdd(source);
  }

  function addOnEnter(event: KeyboardEvent): void {
    if (event.key !== "Enter") return;
    event.preventDefault();
    if (bestMatch) addStop(bestMatch);
  }

  return (
    <>
      <SearchInput
        label={t("editor.stopSearch")}
        value={text}
        onChange={(event) => setText(event.target.value)}
        onKeyDown={addOnEnter}
      />
      <div className="flex flex-wrap gap-1.5 empty:hidden" aria-live="polite">
        {position && (
          <Button size="small" variant="primary" icon={MdAddLocationAlt} onClick={() => addStop(position)}>
            {t("editor.addPosition", { coordinates: formatCoordinates(position) })}
          </Button>
        )}
        <SavedLocationChips locations={locations} onSelect={addStop} />
        {text.trim() && !bestMatch && (
          <p className="text-[13px] text-textSecondary">{`${t("editor.noSavedLocation")} ${t("stop.invalidCoordinates")}`}</p>
        )}
      </div>
      <ErrorNotice error={error} />
    </>
  );
}
