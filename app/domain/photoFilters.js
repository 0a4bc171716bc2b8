const PREDICATES = {
  all: () => true,
  defects: (photo) => photo.defectClass !== null,
  videos: (photo) => photo.kind === "video",
};

export const PHOTO_FILTERS = Object.keys(PREDICATES);

export function filterPhotos(photos, filter) {
  return photos.filter(PREDICATES[filter]);
}
