import { createContext, useContext } from "react";

export const AccountContext = createContext(null);

/** Returns `{ accountId, database, mediaStorage }` of the signed-in account. */
export default function useAccountContext() {
  return useContext(AccountContext);
}
