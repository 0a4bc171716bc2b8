import { create } from "zustand";

/**
 * What opened the upgrade sheet: a Pro feature, the report cap, or the Account screen ("plan").
 *
 * @typedef {"editor" | "group" | "qrSharing" | "excelImport" | "backup" | "reportLimit" | "plan"}
 *   UpgradeTrigger
 */

export const useUpgradeStore = create(() => ({ trigger: null }));

/** @param {UpgradeTrigger} trigger */
export function showUpgradeSheet(trigger) {
  useUpgradeStore.setState({ trigger });
}

export function hideUpgradeSheet() {
  useUpgradeStore.setState({ trigger: null });
}
