import { listGalleryPhotos } from "../database/photos";
import { defects, items, photos } from "../database/schema/reportTables";
import useLiveQuery from "./useLiveQuery";

/** Returns a report's photos in gallery order, with the columns that a thumbnail needs. */
export default function useGalleryPhotos(reportId) {
  return useLiveQuery(listGalleryPhotos, [reportId], [photos, items, defects]);
}
