import { skipToken, useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId, useState } from "react";
import { type DropzoneState, useDropzone } from "react-dropzone";

import { previewRoute, type RouteLine, type RoutePreview } from "@/common/api";
import { client } from "@/desk/src/api/session";
import { type ImportedRoute, parseRouteFile } from "@/desk/src/route-import/parse-route-file";
import type { RouteFileError } from "@/desk/src/route-import/route-file-error";

export interface RoutePlan {
  routeLine: RouteLine | undefined;
  /** The cities and borders that the server will generate. */
  preview: UseQueryResult<RoutePreview>;
  dropzone: DropzoneState;
  importCount: number;
  lastImport: { fileName?: string; result?: ImportedRoute; error: RouteFileError | null };
}

/** Imports route files that are picked or dropped, and previews `routeLine`. */
export function useRoutePlan(
  routeLine: RouteLine | undefined,
  onImport: (route: ImportedRoute) => void,
): RoutePlan {
  const editorId = useId();
  const [importCount, setImportCount] = useState(0);
  const {
    mutate: importFile,
    variables: file,
    data: result,
    error,
  } = useMutation<ImportedRoute, RouteFileError, File>({
    mutationFn: parseRouteFile,
    onSuccess(route) {
      onImport(route);
      setImportCount((count) => count + 1);
    },
  });
  const dropzone = useDropzone({
    noClick: true,
    noKeyboard: true,
    noPaste: true,
    onDrop: (files) => files.forEach((droppedFile) => importFile(droppedFile)),
  });
  const preview = useQuery({
    // The line changes only by an import or a removal; hashing its 20,000 vertices on each render would be slow.
    queryKey: ["route-preview", editorId, importCount, routeLine?.length],
    queryFn: routeLine?.length
      ? async () => (await previewRoute({ client, body: { routeLine } })).data
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { routeLine, preview, dropzone, importCount, lastImport: { fileName: file?.name, result, error } };
}
