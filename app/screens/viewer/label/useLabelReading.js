import { useEffect, useEffectEvent, useState } from "react";
import { saveLabelReading } from "../../../database/labelReadings";
import useAccountContext from "../../../hooks/useAccountContext";
import useServices from "../../../hooks/useServices";
import useWrite from "../../../hooks/useWrite";
import { readLabel } from "../../../media/readLabel";

/**
 * Reads the label on `photo` and stores the text, unless `isReadOnly`. `status` is "reading",
 * "done", "missing" (this phone lacks the file) or "failed".
 */
export default function useLabelReading(photo, isReadOnly) {
  const { textRecognizer, camera } = useServices();
  const { mediaStorage } = useAccountContext();
  const runWrite = useWrite();
  const [state, setState] = useState(() => ({
    status: mediaStorage.hasCurrentFile(photo) ? "reading" : "missing",
  }));

  const startReading = useEffectEvent(() =>
    readLabel({ mediaStorage, textRecognizer, camera }, photo).then(
      (reading) => {
        if (!isReadOnly) runWrite(saveLabelReading, photo.id, reading);
        setState({ status: "done", reading });
      },
      (error) => {
        console.warn("Text recognition failed", error);
        setState({ status: "failed" });
      },
    ),
  );

  useEffect(() => {
    if (state.status === "reading") startReading();
  }, [state.status]);

  return { ...state, retry: () => setState({ status: "reading" }) };
}
