import { useState } from "react";
import { TextInput } from "react-native";
import { colors, MAX_FONT_SCALE } from "../theme";
import styles from "./AppTextInput.styles";

/**
 * A themed TextInput without a frame. It shows what was typed until `value` itself changes: a
 * `value` that arrives one render late would otherwise be written back into the native field,
 * which breaks the composition of a Vietnamese keyboard.
 */
export default function AppTextInput({ value, onChangeText, style, ...inputProps }) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(newText) {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <TextInput
      value={text}
      onChangeText={handleChangeText}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textPlaceholder}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}
