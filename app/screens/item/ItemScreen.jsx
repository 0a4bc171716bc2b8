import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import ItemActions from "../../components/ItemActions";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { getItem, listItems } from "../../database/items";
import { listItemPhotos } from "../../database/photos";
import { getReport } from "../../database/reports";
import { SUMMARY_TABLES } from "../../database/reportSummaries";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";
import MeasurementSection from "./measurements/MeasurementSection";
import PhotoStrip from "./PhotoStrip";
import ShotListSection from "./ShotListSection";

function getItemDetails(database, itemId) {
  const item = getItem(database, itemId);
  return {
    item,
    report: getReport(database, item.reportId),
    photos: listItemPhotos(database, itemId),
    isVisible: listItems(database, item.reportId).some(({ id }) => id === itemId),
  };
}

export default function ItemScreen({ navigation, route }) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { item, report, photos, isVisible } = useLiveQuery(
    getItemDetails,
    [itemId],
    SUMMARY_TABLES,
  );
  const reportId = report.id;
  const { isReadOnly } = useReportAccess(reportId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const canEdit = isVisible && !isReadOnly;

  const openCamera = (description) =>
    navigation.navigate("Capture", { reportId, itemId, description });

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t("common.more")}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  return (
    <Screen
      header={
        <StackHeader title={item.name} subtitle={report.title} right={canEdit && menuButton} />
      }
      footer={
        canEdit && (
          <Button icon="camera" label={t("common.takePhotos")} onPress={() => openCamera()} />
        )
      }
    >
      {isReadOnly && <Banner icon="lock-closed" message={t("common.readOnly")} />}
      {isVisible ? (
        <>
          <PhotoStrip
            photos={photos}
            onOpenPhoto={(photo) => navigation.navigate("Viewer", { reportId, photoId: photo.id })}
            onOpenGallery={() => navigation.navigate("Gallery", { reportId, itemId })}
          />
          <MeasurementSection
            item={item}
            reportLanguage={report.language}
            isReadOnly={isReadOnly}
          />
          <ShotListSection
            itemId={itemId}
            isReadOnly={isReadOnly}
            onTakePhoto={openCamera}
            onEdit={() => navigation.navigate("ShotList", { itemId })}
          />
        </>
      ) : (
        <EmptyState
          icon="trash-outline"
          title={t("item.deletedTitle")}
          message={t("item.deletedMessage")}
        />
      )}
      <ItemActions
        item={item}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  );
}
