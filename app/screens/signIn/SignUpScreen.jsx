import { useTranslation } from "react-i18next";
import { confirmSignUp, requestSignUpCode } from "../../api/accounts";
import { FREE_REPORT_LIMIT } from "../../domain/planLimits";
import CodeFlow from "./CodeFlow";

export default function SignUpScreen({ route }) {
  const { t } = useTranslation();
  const labels = {
    title: t("account.signUp.title"),
    message: t("account.signUp.message", { limit: FREE_REPORT_LIMIT }),
    password: t("account.signUp.password"),
    confirm: t("account.signUp.confirm"),
  };

  return (
    <CodeFlow
      initialEmail={route.params.email}
      labels={labels}
      requestCode={requestSignUpCode}
      confirmCode={confirmSignUp}
    />
  );
}
