/** The address of the dev server on `hostname`. `npm run dev` sets the port from API_PORT. */
export function getDevApiBaseUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 5050}`;
}
