import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from "expo-secure-store";
import { secureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test("keeps a secret out of backups to other devices", async () => {
  await secureStorage.setItem("session", "token");

  expect(setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
