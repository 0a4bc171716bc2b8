import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner";
import PhotoFilingSheets from "../../components/PhotoFilingSheets";
import Screen from "../../components/Screen";
import ShareProgressSheet from "../../components/ShareProgressSheet";
import { listItems } from "../../database/items";
import { getReport } from "../../database/reports";
import {
  defects,
  items as itemsTable,
  photos as photosTable,
  reports,
} from "../../database/schema/reportTables";
import { filterPhotos } from "../../domain/photoFilters";
import useGalleryPhotos from "../../hooks/useGalleryPhotos";
import useLibraryImport from "../../hooks/useLibraryImport";
import useLiveQuery from "../../hooks/useLiveQuery";
import usePhotoDeletion from "../../hooks/usePhotoDeletion";
import usePhotoSharing from "../../hooks/usePhotoSharing";
import useReportAccess from "../../hooks/useReportAccess";
import AddPhotosSheets from "./AddPhotosSheets";
import FilterChips from "./FilterChips";
import GalleryEmptyState from "./GalleryEmptyState";
import GalleryGrid from "./GalleryGrid";
import GalleryHeader from "./GalleryHeader";
import styles from "./GalleryScreen.styles";
import ReorderView from "./ReorderView";
import SelectionToolBar from "./SelectionToolBar";
import usePhotoSelection from "./usePhotoSelection";

export default function GalleryScreen({ navigation, route }) {
  const { reportId, itemId, filter = "all" } = route.params;
  const { t } = useTranslation();
  const report = useLiveQuery(getReport, [reportId], [reports]);
  const items = useLiveQuery(listItems, [reportId], [itemsTable, photosTable, defects]);
  const allPhotos = useGalleryPhotos(reportId);
  const photos = useMemo(() => filterPhotos(allPhotos, filter), [allPhotos, filter]);
  const { isReadOnly, group } = useReportAccess(reportId);
  const selection = usePhotoSelection(photos);
  const sharing = usePhotoSharing(reportId);
  const deleteWithUndo = usePhotoDeletion();
  const { importPhotos, isImporting } = useLibraryImport();
  const [filingRequest, setFilingRequest] = useState(null);
  const [addRequest, setAddRequest] = useState(null);
  const [isReordering, setIsReordering] = useState(false);
  const { selectedPhotos } = selection;
  const canArrange = !isReadOnly && !selection.isActive && filter === "all";
  const reorderedItem = isReordering && !isReadOnly && items.find((item) => item.id === itemId);

  const selectFilter = (name) => navigation.setParams({ filter: name, itemId: undefined });
  const openCapture = (item) => navigation.navigate("Capture", { reportId, itemId: item?.id });
  const openPhoto = (photo) =>
    navigation.navigate("Viewer", { reportId, photoId: photo.id, filter });

  function startReordering(item) {
    navigation.setParams({ itemId: item.id });
    setIsReordering(true);
  }

  function startImport() {
    setAddRequest(
      items.length === 1 ? { sheet: "description", item: items[0] } : { sheet: "item" },
    );
  }

  function deleteSelection() {
    if (deleteWithUndo(selectedPhotos)) selection.stop();
  }

  if (reorderedItem) {
    return (
      <ReorderView
        item={reorderedItem}
        photos={allPhotos.filter((photo) => photo.itemId === itemId)}
        onDone={() => setIsReordering(false)}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<GalleryHeader reportTitle={report?.title} photos={photos} selection={selection} />}
    >
      {isReadOnly && (
        <Banner icon="lock-closed" message={t("common.readOnly")} style={styles.banner} />
      )}
      {isImporting && (
        <Banner
          icon="hourglass-outline"
          message={t("gallery.add.inProgress")}
          style={styles.banner}
        />
      )}
      {allPhotos.length > 0 && (
        <FilterChips photos={allPhotos} selectedFilter={filter} onSelect={selectFilter} />
      )}
      {photos.length > 0 ? (
        <GalleryGrid
          key={filter}
          items={items}
          photos={photos}
          includesEmptyItems={filter === "all"}
          initialItemId={itemId}
          group={group}
          selection={selection}
          onOpen={openPhoto}
          onReorder={canArrange ? startReordering : undefined}
          onAdd={canArrange ? (item) => setAddRequest({ sheet: "source", item }) : undefined}
        />
      ) : (
        <GalleryEmptyState
          filter={allPhotos.length > 0 ? filter : "all"}
          onShowAll={() => selectFilter("all")}
          onTakePhotos={isReadOnly ? undefined : () => openCapture()}
          onImport={isReadOnly || items.length === 0 ? undefined : startImport}
        />
      )}
      {selection.isActive && (
        <SelectionToolBar
          isEmpty={selectedPhotos.length === 0}
          isReadOnly={isReadOnly}
          onOpenSheet={(sheet) => setFilingRequest({ sheet, photos: selectedPhotos })}
          onShare={() => sharing.sharePhotos(selectedPhotos)}
          onDelete={deleteSelection}
        />
      )}
      {filingRequest && (
        <PhotoFilingSheets
          reportId={reportId}
          request={filingRequest}
          onRequestChange={setFilingRequest}
          onApplied={selection.stop}
        />
      )}
      {addRequest && (
        <AddPhotosSheets
          reportId={reportId}
          request={addRequest}
          onRequestChange={setAddRequest}
          onTakePhotos={openCapture}
          onImport={importPhotos}
        />
      )}
      <ShareProgressSheet progress={sharing.progress} onCancel={sharing.cancel} />
    </Screen>
  );
}
