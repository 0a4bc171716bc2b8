import { useEffect } from "react";
import { hideUpgradeSheet, useUpgradeStore } from "../stores/upgradeStore";
import UpgradePanel from "./UpgradePanel";

/** Shows the sheet that `showUpgradeSheet` requested. Mount it once per signed-in account. */
export default function UpgradeSheet() {
  const trigger = useUpgradeStore((state) => state.trigger);

  useEffect(() => hideUpgradeSheet, []);

  return trigger ? <UpgradePanel trigger={trigger} onClose={hideUpgradeSheet} /> : null;
}
