import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { MediaScreen } from "@/components/photo/media-screen";
import { ZoomablePhoto } from "@/components/photo/zoomable-photo";
import { Button } from "@/components/ui/button";
import { PhotoSkeleton } from "@/components/ui/skeleton";
import { StateView } from "@/components/ui/state-view";
import { usePhotoUri } from "@/hooks/use-photo-uri";

export function PhotoViewerScreen({ navigation, route }: ScreenProps<"PhotoViewer">): ReactElement {
  const { t } = useTranslation("app");
  const photo = usePhotoUri(route.params.photoUrl, "full");
  return (
    <MediaScreen title={t("photo.title")} onClose={navigation.goBack}>
      {photo.isPending && <PhotoSkeleton />}
      {photo.data !== undefined && <ZoomablePhoto uri={photo.data} />}
      {photo.isLoadingError && (
        <StateView
          icon="image-not-supported"
          tone="warning"
          title={t("photo.errorTitle")}
          message={t("photo.errorMessage")}
        >
          <Button label={t("general.retry")} icon="refresh" onPress={() => void photo.refetch()} />
        </StateView>
      )}
    </MediaScreen>
  );
}
