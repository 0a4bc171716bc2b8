import { create as createAxios, isCancel } from "axios";
import ApiError, { parseApiError } from "./ApiError";

const TIMEOUT_MS = 20_000;

/**
 * Returns an axios instance that sends the bearer token and rejects only with ApiError.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => string | null} options.getToken
 * @param {(error: ApiError) => void} [options.onUnauthorized] Called for a 401 that refused the
 *   current token, and not for a late response to an earlier session's request.
 */
export function createApiClient({ baseUrl, getToken, onUnauthorized }) {
  const api = createAxios({ baseURL: baseUrl, timeout: TIMEOUT_MS });

  api.interceptors.request.use((config) => {
    const token = getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });

  api.interceptors.response.use(undefined, (axiosError) => {
    const error = convertAxiosError(axiosError);
    const isCurrentToken = axiosError.config?.headers.Authorization === `Bearer ${getToken()}`;
    // A 401 without a code of ours comes from a proxy or a Wi-Fi login page.
    const isRevocation = error.status === 401 && error.code !== "server_error";
    if (isRevocation && isCurrentToken) onUnauthorized?.(error);
    throw error;
  });

  return api;
}

function convertAxiosError(axiosError) {
  const { response, message } = axiosError;
  if (response) return parseApiError(response.status, response.data);
  return new ApiError({ code: isCancel(axiosError) ? "cancelled" : "network_error", message });
}
