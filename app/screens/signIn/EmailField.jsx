import { useTranslation } from "react-i18next";
import TextField from "../../components/TextField";

export default function EmailField(fieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      label={t("account.email")}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
