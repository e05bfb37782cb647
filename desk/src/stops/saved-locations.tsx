import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { MdBookmark } from "react-icons/md";

import {
  createSavedLocation,
  deleteSavedLocation,
  listSavedLocations,
  type SavedLocation,
} from "@/common/api";
import { client } from "@/desk/src/api/session";
import { refetchQueries } from "@/desk/src/api/use-action";
import { SavedItemChip } from "@/desk/src/ui/chips";

import { type StopValues, toPointInput } from "./stop-values";

const LOCATIONS_KEY = ["saved-locations"];
const MAX_SUGGESTION_COUNT = 6;
const searchCollator = new Intl.Collator("en", { sensitivity: "base" });

/** The first saved locations whose name contains `query`, ignoring case and accents. */
export function useSavedLocations(query: string): UseQueryResult<SavedLocation[]> {
  return useQuery({
    queryKey: LOCATIONS_KEY,
    queryFn: async () => (await listSavedLocations({ client })).data.items,
    select: (locations) =>
      locations.filter(({ name }) => containsText(name, query.trim())).slice(0, MAX_SUGGESTION_COUNT),
  });
}

export async function saveLocation(stop: StopValues): Promise<void> {
  const { name, lat, lon, radiusM, note } = toPointInput(stop);
  await createSavedLocation({ client, body: { name, lat, lon, radiusM, note } });
  await refetchQueries(LOCATIONS_KEY);
}

export function SavedLocationChips({
  locations,
  onSelect,
}: {
  locations: SavedLocation[];
  onSelect(location: SavedLocation): void;
}): ReactElement[] {
  return locations.map((location) => (
    <SavedItemChip
      key={location.id}
      icon={MdBookmark}
      name={location.name}
      onSelect={() => onSelect(location)}
      deleteItem={() => deleteLocation(location.id)}
    />
  ));
}

async function deleteLocation(id: string): Promise<void> {
  await deleteSavedLocation({ client, path: { id } });
  await refetchQueries(LOCATIONS_KEY);
}

/** A collator also equates "ł" with "l", which removing combining marks does not. */
function containsText(text: string, query: string): boolean {
  for (let index = 0; index + query.length <= text.length; index++) {
    if (searchCollator.compare(text.slice(index, index + query.length), query) === 0) return true;
  }
  return false;
}
