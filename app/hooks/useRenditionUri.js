import { useEffect, useState } from "react";
import { getCurrentPath } from "../media/createMediaStorage";
import useAccountContext from "./useAccountContext";
import useServices from "./useServices";

/**
 * Returns `{ uri, isMissing }` for showing the rendition `size` of `photo`. `uri` is null while
 * the rendition is being built, and `isMissing` is true if it cannot be built on this phone.
 */
export default function useRenditionUri(photo, size) {
  const { fileSystem } = useServices();
  const { mediaStorage } = useAccountContext();
  const [outcome, setOutcome] = useState(null);
  const path = photo.kind === "pdf" ? null : getCurrentPath(photo);
  const uri = path && mediaStorage.findRendition(photo, size);

  useEffect(() => {
    if (!path || uri) return undefined;
    // Cells that scrolled past give up their turn, so that the visible ones do not wait for them.
    const controller = new AbortController();
    const { signal } = controller;
    const recordOutcome = (hasFailed) => !signal.aborted && setOutcome({ path, hasFailed });
    mediaStorage.ensureRendition(photo, size, { signal }).then(
      () => recordOutcome(false),
      () => recordOutcome(true),
    );
    return () => controller.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- path identifies the photo's version
  }, [mediaStorage, path, size, uri]);

  return {
    uri: uri ? fileSystem.getDisplayUri(uri) : null,
    isMissing: !uri && (!path || (outcome?.path === path && outcome.hasFailed)),
  };
}
