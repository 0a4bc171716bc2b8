import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import Section from "../../components/Section";
import { items, photos } from "../../database/schema/reportTables";
import { listShots } from "../../database/shotLists";
import useLiveQuery from "../../hooks/useLiveQuery";
import { colors } from "../../theme";

/** An item's required descriptions. Each row opens the camera on its description. */
export default function ShotListSection({ itemId, isReadOnly, onTakePhoto, onEdit }) {
  const { t } = useTranslation();
  const shots = useLiveQuery(listShots, [itemId], [items, photos]);

  function renderShot({ description, photoCount }) {
    const isTaken = photoCount > 0;
    const missingLabel = t(isReadOnly ? "item.shotList.missing" : "item.shotList.takePhoto");
    return (
      <ListRow
        key={description}
        left={
          <Icon
            name={isTaken ? "checkmark-circle" : "ellipse-outline"}
            color={isTaken ? colors.success : colors.textMuted}
          />
        }
        title={description}
        right={
          <AppText
            variant="secondary"
            color={isTaken || isReadOnly ? colors.textMuted : colors.accent}
          >
            {isTaken ? t("common.photoCount", { count: photoCount }) : missingLabel}
          </AppText>
        }
        onPress={isReadOnly ? null : () => onTakePhoto(description)}
      />
    );
  }

  if (shots.length === 0) {
    if (isReadOnly) return null;
    return (
      <Section title={t("item.shotList.title")}>
        <Card>
          <ListRow
            icon="list-outline"
            title={t("item.shotList.create")}
            subtitle={t("item.shotList.empty")}
            onPress={onEdit}
          />
        </Card>
      </Section>
    );
  }

  return (
    <Section
      title={t("item.shotList.titleWithProgress", {
        takenCount: shots.filter((shot) => shot.photoCount > 0).length,
        requiredCount: shots.length,
      })}
      actionLabel={t("common.edit")}
      onAction={isReadOnly ? null : onEdit}
    >
      <Card>{shots.map(renderShot)}</Card>
    </Section>
  );
}
