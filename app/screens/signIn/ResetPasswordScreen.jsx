import { useTranslation } from "react-i18next";
import { confirmReset, requestResetCode } from "../../api/accounts";
import CodeFlow from "./CodeFlow";

export default function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const labels = {
    title: t("account.reset.title"),
    message: t("account.reset.message"),
    password: t("account.reset.password"),
    confirm: t("account.reset.confirm"),
  };

  return (
    <CodeFlow
      initialEmail={route.params.email}
      labels={labels}
      requestCode={requestResetCode}
      confirmCode={confirmReset}
    />
  );
}
