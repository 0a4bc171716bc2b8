import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { reorderPhoto } from "../../database/photos";
import useBackHandler from "../../hooks/useBackHandler";
import useWrite from "../../hooks/useWrite";
import ReorderGrid from "./ReorderGrid";
import ReorderList from "./ReorderList";
import styles from "./ReorderView.styles";

/** The most photos that are reordered in a grid. A larger item gets a virtualized list. */
const MAX_GRID_PHOTO_COUNT = 90;

/** Reorders one item's photos. Each move is saved at once, and a tap offers moves without a drag. */
export default function ReorderView({ item, photos, onDone }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [pressedPhoto, setPressedPhoto] = useState(null);
  const pressedIndex = photos.findIndex((photo) => photo.id === pressedPhoto?.id);
  const PhotoList = photos.length > MAX_GRID_PHOTO_COUNT ? ReorderList : ReorderGrid;

  useBackHandler(true, onDone);

  function movePhoto(id, toIndex) {
    if (!runWrite(reorderPhoto, id, toIndex)) onDone();
  }

  function createMoveAction(name, icon, toIndex) {
    return {
      icon,
      label: t(`gallery.reorder.${name}`),
      disabled: toIndex === pressedIndex || toIndex < 0 || toIndex >= photos.length,
      onPress: () => movePhoto(pressedPhoto.id, toIndex),
    };
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={t("gallery.reorder.start")} subtitle={item.name} onBack={onDone} />
      }
      footer={<Button label={t("common.done")} onPress={onDone} />}
    >
      <AppText variant="secondary" isMuted isCentered style={styles.hint}>
        {t("gallery.reorder.hint")}
      </AppText>
      <PhotoList photos={photos} onMove={movePhoto} onPressPhoto={setPressedPhoto} />
      <ActionSheet
        visible={pressedIndex !== -1}
        title={pressedPhoto?.name}
        subtitle={t("viewer.counter", { current: pressedIndex + 1, total: photos.length })}
        onClose={() => setPressedPhoto(null)}
        actions={[
          createMoveAction("toStart", "play-skip-back-outline", 0),
          createMoveAction("earlier", "arrow-back", pressedIndex - 1),
          createMoveAction("later", "arrow-forward", pressedIndex + 1),
          createMoveAction("toEnd", "play-skip-forward-outline", photos.length - 1),
        ]}
      />
    </Screen>
  );
}
