import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { getPhoto } from "../../database/photos";
import { photos as photosTable } from "../../database/schema/reportTables";
import { getAuthorEmail } from "../../domain/photoAuthor";
import { filterPhotos } from "../../domain/photoFilters";
import useAccountContext from "../../hooks/useAccountContext";
import useFormatters from "../../hooks/useFormatters";
import useGalleryPhotos from "../../hooks/useGalleryPhotos";
import useLiveQuery from "../../hooks/useLiveQuery";
import usePhotoDeletion from "../../hooks/usePhotoDeletion";
import usePhotoSharing from "../../hooks/usePhotoSharing";
import usePlanGate from "../../hooks/usePlanGate";
import useReportAccess from "../../hooks/useReportAccess";
import { joinDetails } from "../../utils/text";
import Filmstrip from "./Filmstrip";
import { getTakenDate } from "./getTakenDate";
import PhotoPager from "./PhotoPager";
import PhotoStatusRow from "./PhotoStatusRow";
import useCurrentPhoto from "./useCurrentPhoto";
import useEditRevert from "./useEditRevert";
import styles from "./ViewerScreen.styles";
import ViewerSheets from "./ViewerSheets";
import ViewerToolBar from "./ViewerToolBar";

export default function ViewerScreen({ navigation, route }) {
  const { reportId, photoId, filter = "all" } = route.params;
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const { mediaStorage } = useAccountContext();
  const allPhotos = useGalleryPhotos(reportId);
  const photos = useMemo(() => filterPhotos(allPhotos, filter), [allPhotos, filter]);
  const { index, selectIndex } = useCurrentPhoto(photos, photoId);
  const storedPhoto = useLiveQuery(getPhoto, [photos[index]?.id ?? photoId], [photosTable]);
  const { isReadOnly, group } = useReportAccess(reportId);
  const { requirePro } = usePlanGate();
  const { sharePhotos } = usePhotoSharing(reportId);
  const deleteWithUndo = usePhotoDeletion();
  const revertEdit = useEditRevert();
  const [sheetRequest, setSheetRequest] = useState(null);

  if (index === -1) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon="image-outline"
          title={t("viewer.goneTitle")}
          message={t("viewer.goneMessage")}
        />
      </Screen>
    );
  }

  const photo = { ...storedPhoto, ...photos[index] };
  const authorEmail = getAuthorEmail(group, photo.authorId);
  const takenDate = getTakenDate(photo);
  const isReadingLabel = sheetRequest?.sheet === "label";
  const openSheet = (sheet) => setSheetRequest({ sheet, photos: [photo] });

  function openEditor() {
    if (requirePro("editor", openEditor)) navigation.navigate("Editor", { photoId: photo.id });
  }

  function deletePhoto() {
    if (deleteWithUndo([photo]) && photos.length === 1) navigation.goBack();
  }

  const header = (
    <StackHeader
      title={photo.name}
      subtitle={joinDetails(
        t("viewer.counter", { current: index + 1, total: photos.length }),
        takenDate && `${formatShortDate(takenDate)}, ${formatTime(takenDate)}`,
      )}
      right={
        !isReadOnly && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t("common.more")}
            onPress={() => openSheet("menu")}
          />
        )
      }
    />
  );

  return (
    <Screen isScrollable={false} header={header}>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={selectIndex}
        style={isReadingLabel && styles.pagerAboveSheet}
      />
      {!isReadingLabel && (
        <>
          <PhotoStatusRow
            photo={photo}
            authorEmail={authorEmail}
            isReadOnly={isReadOnly}
            onRevert={isReadOnly ? undefined : () => revertEdit(photo)}
          />
          <Filmstrip photos={photos} index={index} onIndexChange={selectIndex} />
          <ViewerToolBar
            photo={photo}
            hasFile={mediaStorage.hasCurrentFile(photo)}
            isReadOnly={isReadOnly}
            onEdit={openEditor}
            onOpenSheet={openSheet}
            onShare={() => sharePhotos([photo])}
            onDelete={deletePhoto}
          />
        </>
      )}
      {sheetRequest && (
        <ViewerSheets
          request={sheetRequest}
          authorEmail={authorEmail}
          onRequestChange={setSheetRequest}
        />
      )}
    </Screen>
  );
}
