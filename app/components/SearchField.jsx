import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import AppTextInput from "./AppTextInput";
import Icon from "./Icon";
import IconButton from "./IconButton";
import styles from "./SearchField.styles";
import Touchable from "./Touchable";

/** A search input. With `onPress` it is instead a button that looks like one. */
export default function SearchField({
  value,
  onChangeText,
  placeholder,
  onPress,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const searchIcon = <Icon name="search-outline" size={20} color={colors.textMuted} />;

  if (onPress) {
    return (
      <Touchable accessibilityLabel={placeholder} onPress={onPress} style={[styles.field, style]}>
        {searchIcon}
        <AppText numberOfLines={1} isMuted style={styles.placeholder}>
          {placeholder}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.field, style]}>
      {searchIcon}
      <AppTextInput
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t("common.clear")}
          color={colors.textMuted}
          isPlain
          onPress={() => onChangeText("")}
        />
      ) : null}
    </View>
  );
}
