import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import { colors } from "../../theme";
import { joinDetails } from "../../utils/text";
import styles from "./ItemButton.styles";

/** The active item and its shot list progress. */
export default function ItemButton({ item, progress, ...touchableProps }) {
  const { t } = useTranslation();
  const { takenCount, requiredCount } = progress;
  const isComplete = requiredCount > 0 && takenCount === requiredCount;
  const itemIcon = isComplete ? "checkmark-circle" : "cube-outline";
  const label = item
    ? joinDetails(
        t("capture.items.active", { name: item.name }),
        requiredCount > 0 && t("capture.items.progress", { takenCount, requiredCount }),
      )
    : t("capture.items.add");

  return (
    <Touchable accessibilityLabel={label} style={styles.button} {...touchableProps}>
      <Icon
        name={item ? itemIcon : "add"}
        size={18}
        color={isComplete ? colors.success : colors.accent}
      />
      <AppText variant="control" numberOfLines={1} style={styles.name}>
        {item?.name ?? label}
      </AppText>
      {requiredCount > 0 && (
        <AppText
          variant="control"
          isMuted
          isTabular
          style={styles.progress}
        >{`${takenCount}/${requiredCount}`}</AppText>
      )}
      {item ? <Icon name="chevron-down" size={16} /> : null}
    </Touchable>
  );
}
