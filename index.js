import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createApp } from "./app/createApp";
import { createDeviceServices } from "./app/device/createDeviceServices";

const services = createDeviceServices({ apiBaseUrl: Constants.expoConfig.extra.apiBaseUrl });

registerRootComponent(createApp(services));
