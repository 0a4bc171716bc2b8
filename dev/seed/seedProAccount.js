import accounts from "../server/accounts.json";
import { SAMPLE_REPORTS } from "./sampleReports";
import { seedReports } from "./seedReports";

/** Gives the Pro test login the sample reports, once per installation. */
export async function seedProAccount(services) {
  const { fileSystem } = services;
  const markerUri = `${fileSystem.documentDirectoryUri}seeded`;
  if (fileSystem.exists(markerUri)) return;
  await seedReports(services, accounts.pro.id, SAMPLE_REPORTS);
  await fileSystem.writeBytes(markerUri, new Uint8Array());
}
