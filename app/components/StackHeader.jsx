import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "./AppText";
import IconButton from "./IconButton";
import styles from "./StackHeader.styles";

/** The bar of a stack screen: back (or close) button, centered title, and `right` controls. */
export default function StackHeader({ title, subtitle, right, onBack, isClose = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isClose ? "close" : "chevron-back"}
        label={isClose ? t("common.close") : t("common.back")}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        {title ? (
          <AppText variant="rowTitle" accessibilityRole="header" numberOfLines={2} isCentered>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" numberOfLines={1} isMuted isCentered>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.controls}>{right}</View>
    </View>
  );
}
