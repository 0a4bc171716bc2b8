import { useState } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../theme";
import IconButton from "./IconButton";
import TextField from "./TextField";

/** A TextField for a password, with a control that reveals it. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      label={t("account.password")}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      returnKeyType="go"
      right={
        <IconButton
          isPlain
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? t("account.hidePassword") : t("account.showPassword")}
          color={colors.textMuted}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
