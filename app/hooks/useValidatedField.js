import { useState } from "react";
import { useTranslation } from "react-i18next";

/**
 * The text of one field. `validate()` returns whether `getError(t, text)` accepts it, and shows the
 * error until the next edit. Spread `inputProps` onto the field.
 */
export default function useValidatedField(getError, initialText = "") {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const error = getError(t, text);

  function changeText(newText) {
    setText(newText);
    setIsErrorVisible(false);
  }

  function validate() {
    setIsErrorVisible(true);
    return error === null;
  }

  const inputProps = {
    value: text,
    onChangeText: changeText,
    error: isErrorVisible ? error : null,
  };
  return { text, changeText, validate, inputProps };
}

/** Shows the errors of all `fields`, and returns true if there are none. */
export function validateFields(fields) {
  return fields.map((field) => field.validate()).every(Boolean);
}
