import { joinDetails } from "../utils/text";

/** Returns "12 photos", followed by the number of videos if there are any. */
export function formatMediaCounts(t, { photoCount, videoCount }) {
  return joinDetails(
    t("common.photoCount", { count: photoCount }),
    videoCount > 0 && t("reports.videoCount", { count: videoCount }),
  );
}
