import Constants from "expo-constants";

import { createDeviceServices } from "../app/device/createDeviceServices";
import createFakeBilling from "./fakes/createFakeBilling";
import { getDevApiBaseUrl } from "./getDevApiBaseUrl";

/** A development build's services: the real device, a fake store, and the API beside Metro. */
export function createPhoneServices() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return {
    ...createDeviceServices({ apiBaseUrl: getDevApiBaseUrl(hostname) }),
    billing: createFakeBilling(),
  };
}
