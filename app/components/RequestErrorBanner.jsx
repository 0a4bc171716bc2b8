import { useTranslation } from "react-i18next";
import useErrorMessage from "../hooks/useErrorMessage";
import Banner from "./Banner";

const RETRYABLE_CODES = ["network_error", "server_error"];

/** Shows `error`, if any, with Retry when the server could not be reached. */
export default function RequestErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Banner
      tone="danger"
      icon={error.code === "network_error" ? "cloud-offline-outline" : "alert-circle"}
      message={getErrorMessage(error)}
      actionLabel={t("common.retry")}
      onAction={RETRYABLE_CODES.includes(error.code) ? onRetry : undefined}
    />
  );
}
