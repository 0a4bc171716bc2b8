import { useEffect } from "react";
import { hideUpgradeSheet, useUpgradeStore } from "../stores/upgradeStore";
import UpgradePanel from "./UpgradePanel";

/** Shows the sheet that `showUpgradeSheet` requested. Mount it once per signed-in account. */
export default function UpgradeSheet() {
  const { trigger, onUpgraded } = useUpgradeStore();

  useEffect(() => hideUpgradeSheet, []);

  if (!trigger) return null;
  return <UpgradePanel trigger={trigger} onUpgraded={onUpgraded} onClose={hideUpgradeSheet} />;
}
