import { type ReactElement, useEffect, useRef } from "react";
import { useSearchParams } from "react-router";
import { useDebouncedCallback } from "use-debounce";

import { NAME_MAX_LENGTH } from "@/common/api/input-limits";

import { SearchInput } from "./search-input";

const DEBOUNCE_DELAY_MS = 200;

export function useSearchQuery(): string | undefined {
  const [searchParams] = useSearchParams();
  return searchParams.get("query")?.trim() || undefined;
}

/** A search field whose text is the URL's `query` parameter. */
export function UrlSearchInput({ label, className }: { label: string; className?: string }): ReactElement {
  const [, setSearchParams] = useSearchParams();
  const query = useSearchQuery() ?? "";
  const inputRef = useRef<HTMLInputElement>(null);
  const updateUrl = useDebouncedCallback((text: string) => {
    const searchParams = new URLSearchParams(location.search);
    if (text) searchParams.set("query", text);
    else searchParams.delete("query");
    setSearchParams(searchParams, { replace: true });
  }, DEBOUNCE_DELAY_MS);

  // The URL lags behind typing, so it overwrites the text only after a navigation from elsewhere.
  useEffect(() => {
    if (inputRef.current && inputRef.current !== document.activeElement) inputRef.current.value = query;
  }, [query]);

  return (
    <SearchInput
      ref={inputRef}
      label={label}
      className={className}
      maxLength={NAME_MAX_LENGTH}
      onChange={(event) => updateUrl(event.target.value.trim())}
    />
  );
}
