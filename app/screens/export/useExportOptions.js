import { updateAccountSettings } from "../../database/accountSettings";
import { DEFAULT_EXPORT_OPTIONS } from "../../export/exportOptions";
import useAccountSettings from "../../hooks/useAccountSettings";
import useWrite from "../../hooks/useWrite";

/** The remembered export options. The stamps are account settings of their own. */
export default function useExportOptions() {
  const { exportOptions, stampDate, stampTime, stampGps } = useAccountSettings();
  const runWrite = useWrite();
  return {
    options: { ...DEFAULT_EXPORT_OPTIONS, ...exportOptions, stampDate, stampTime, stampGps },
    setOption: (name, value) =>
      runWrite(updateAccountSettings, { exportOptions: { ...exportOptions, [name]: value } }),
    setStamp: (name, value) => runWrite(updateAccountSettings, { [name]: value }),
  };
}
