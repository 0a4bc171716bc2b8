import { create } from "zustand";

/**
 * What opened the upgrade sheet: a Pro feature, the report cap, or the Account screen ("plan").
 *
 * @typedef {"editor" | "group" | "qrSharing" | "excelImport" | "backup" | "reportLimit" | "plan"}
 *   UpgradeTrigger
 */

export const useUpgradeStore = create(() => ({ trigger: null, onUpgraded: null }));

/**
 * @param {UpgradeTrigger} trigger
 * @param {(() => void) | null} onUpgraded Called if the account becomes Pro while the sheet is open.
 */
export function showUpgradeSheet(trigger, onUpgraded = null) {
  useUpgradeStore.setState({ trigger, onUpgraded });
}

export function hideUpgradeSheet() {
  useUpgradeStore.setState({ trigger: null, onUpgraded: null });
}
