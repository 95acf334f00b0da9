import type { DeviceCommand, DeviceCommandPage } from "../deviceCommand";
import { getOrigin, type StackAddress } from "../network";
import type { FakeDevice } from "./createFakeDevice";
import type { FakeNetwork } from "./createFakeNetwork";

const POLL_INTERVAL_MS = 700;

const applyCommand = async (
  command: DeviceCommand,
  device: Pick<FakeDevice, "addCall" | "addText">,
  network: FakeNetwork,
): Promise<void> => {
  switch (command.type) {
    case "addCall":
      return device.addCall({ ...command, type: command.callType });
    case "addText":
      return device.addText({ ...command, type: command.textType });
    case "setOnline":
      return network.setOnline(command.isOnline);
  }
};

/** Applies the commands that the control page sends from now on. */
export const followDeviceCommands = (
  address: StackAddress,
  device: Pick<FakeDevice, "addCall" | "addText">,
  network: FakeNetwork,
): void => {
  let query = "";
  const poll = async (): Promise<void> => {
    try {
      const response = await fetch(`${getOrigin(address, "control")}/device-commands${query}`);
      const { commands, nextIndex } = (await response.json()) as DeviceCommandPage;
      query = `?startIndex=${nextIndex}`;
      for (const command of commands) void applyCommand(command, device, network);
    } catch {
      // The control server is not running; the next poll tries again.
    }
    setTimeout(poll, POLL_INTERVAL_MS);
  };
  void poll();
};
