import { useState } from "react";
import { View } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import AppTextInput from "./AppTextInput";
import styles from "./TextField.styles";

/** A labeled input with its `error` or `hint` beneath. Other props go to the TextInput. */
export default function TextField({
  label,
  error,
  hint,
  right,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="secondary" isMuted style={styles.caption}>
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <AppTextInput
          accessibilityLabel={label}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {right}
      </View>
      {error ? (
        <AppText
          variant="secondary"
          color={colors.danger}
          accessibilityRole="alert"
          style={styles.caption}
        >
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" isMuted style={styles.caption}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
