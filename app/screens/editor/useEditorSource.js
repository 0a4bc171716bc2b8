import { useEffect, useState } from "react";
import { getRow } from "../../database/applyLocalChange";
import useAccountContext from "../../hooks/useAccountContext";
import useServices from "../../hooks/useServices";
import { getCurrentPath } from "../../media/createMediaStorage";
import { loadLabelFont } from "../../media/labelFont";
import { decodeImage } from "../../media/renderImage";

/** The row's size may be that of a larger file: a restore can download a reduced copy. */
async function readImageSize(fileSystem, uri) {
  const image = decodeImage(await fileSystem.readBytes(uri));
  const size = { width: image.width(), height: image.height() };
  image.dispose();
  return size;
}

async function loadSource({ database, mediaStorage, fileSystem }, photoId) {
  const photo = getRow(database, "photo", photoId);
  const size = await readImageSize(fileSystem, mediaStorage.getUri(getCurrentPath(photo)));
  const previewUri = await mediaStorage.ensureRendition(photo, "high");
  const previewImage = decodeImage(await fileSystem.readBytes(previewUri));
  return { photo, size, previewImage, font: await loadLabelFont(fileSystem) };
}

/**
 * Loads the version of the photo that is current when the editor opens. Returns
 * `{ source, hasFailed, retry }`; `source` is `{ photo, size, previewImage, font }` once loaded.
 */
export default function useEditorSource(photoId) {
  const { database, mediaStorage } = useAccountContext();
  const { fileSystem } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    loadSource({ database, mediaStorage, fileSystem }, photoId).then(
      (source) => setOutcome({ source }),
      (error) => {
        console.warn(`Failed to open photo ${photoId} in the editor`, error);
        setOutcome({ hasFailed: true });
      },
    );
  }, [database, mediaStorage, fileSystem, photoId, attemptCount]);

  function retry() {
    setOutcome({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...outcome, retry };
}
