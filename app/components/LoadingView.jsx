import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import styles from "./LoadingView.styles";

export default function LoadingView({ message }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        color={colors.accent}
        accessibilityLabel={message ?? t("common.loading")}
      />
      {message ? (
        <AppText isMuted isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
