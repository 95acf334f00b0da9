import { object, string } from "yup";
import { idSchema } from "../shared/fields";
import type { Operation } from "../shared/operation";

export type DeviceReference = { memberId: string; deviceId: string };

/**
 * Deletes a device document, which stops the pushes to that phone. It is public because a phone
 * that signed out offline has no credential. The random `deviceId`, which only the member can read,
 * authorizes the request.
 */
export const releaseDeviceOperation: Operation<DeviceReference, null, "public"> = {
  name: "releaseDevice",
  access: "public",
  inputSchema: object({ memberId: idSchema, deviceId: string().required().uuid() }),
};
