import { PermissionsAndroid, Platform } from "react-native";
import { createPermissions } from "../../adapters/native/permissions";

let mockIsSmsCaptureEnabled = true;

jest.mock("expo-notifications", () => ({}));
jest.mock("../../adapters/native/buildSettings", () => ({
  getBuildSettings: () => ({ isSmsCaptureEnabled: mockIsSmsCaptureEnabled }),
}));

const mockGrantedPermissions = (...grantedPermissions: string[]) =>
  jest
    .spyOn(PermissionsAndroid, "check")
    .mockImplementation(async (permission) => grantedPermissions.includes(permission));

beforeEach(() => {
  mockIsSmsCaptureEnabled = true;
});

test("SMS is unavailable in a build without SMS capture", async () => {
  mockIsSmsCaptureEnabled = false;
  expect(await createPermissions().request("sms")).toBe("unavailable");
});

if (Platform.OS === "ios") {
  test.each(["calls", "sms"] as const)("iOS has no %s permission", async (name) => {
    expect(await createPermissions().getStatus(name)).toBe("unavailable");
  });
}

if (Platform.OS === "android") {
  test("calls are granted with the call log and the phone state", async () => {
    mockGrantedPermissions(
      "android.permission.READ_CALL_LOG",
      "android.permission.READ_PHONE_STATE",
    );
    expect(await createPermissions().getStatus("calls")).toBe("granted");
  });

  test("a partial grant is denied", async () => {
    mockGrantedPermissions("android.permission.READ_PHONE_STATE");
    expect(await createPermissions().getStatus("calls")).toBe("denied");
  });

  test("a permanent refusal is blocked", async () => {
    mockGrantedPermissions();
    jest
      .spyOn(PermissionsAndroid, "requestMultiple")
      .mockResolvedValue({ "android.permission.READ_SMS": "never_ask_again" } as never);
    expect(await createPermissions().request("sms")).toBe("blocked");
  });
}
