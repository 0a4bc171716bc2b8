import { useMemo } from "react";
import { createSessionApi } from "../stores/sessionStore";
import useServices from "./useServices";

/** Returns the axios client of the current session. */
export default function useApi() {
  const { apiBaseUrl } = useServices();
  return useMemo(() => createSessionApi(apiBaseUrl), [apiBaseUrl]);
}
