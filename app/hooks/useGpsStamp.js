import { useTranslation } from "react-i18next";
import { updateAccountSettings } from "../database/accountSettings";
import { showToast } from "../stores/showToast";
import useAccountSettings from "./useAccountSettings";
import useServices from "./useServices";
import useWrite from "./useWrite";

/**
 * The GPS stamp switch. `setEnabled(true)` asks for the location permission and resolves to whether
 * the stamp is on. A denial turns it off and is reported through `showMessage`.
 */
export default function useGpsStamp(showMessage = showToast) {
  const { t } = useTranslation();
  const { location, system } = useServices();
  const { stampGps } = useAccountSettings();
  const runWrite = useWrite();

  /** Resolves to whether location may be read. If not, the stamp is turned off. */
  async function confirmPermission() {
    const permission = await location.getPermission();
    const { granted } = permission.granted ? permission : await location.requestPermission();
    if (!granted) {
      runWrite(updateAccountSettings, { stampGps: false });
      showMessage(t("capture.notices.locationDenied"), {
        tone: "danger",
        actionLabel: t("common.openSettings"),
        onAction: system.openSettings,
      });
    }
    return granted;
  }

  async function setEnabled(isRequested) {
    if (isRequested && !(await confirmPermission())) return false;
    return runWrite(updateAccountSettings, { stampGps: isRequested }) && isRequested;
  }

  return { isEnabled: stampGps, setEnabled, confirmPermission };
}
