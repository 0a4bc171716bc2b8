import { getAccountSettings } from "../database/accountSettings";
import { accountSettings } from "../database/schema/accountTables";
import useLiveQuery from "./useLiveQuery";

export default function useAccountSettings() {
  return useLiveQuery(getAccountSettings, [], [accountSettings]);
}
