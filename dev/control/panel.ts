import type { DeviceCommand } from "../deviceCommand";
import type { Team } from "../seed/createTeam";
import type { DevServer } from "../stack/devServer";

export type ControlContext = DevServer & {
  team: Team;
  /** Sends `command` to every running dev app that uses the fake device. */
  sendDeviceCommand: (command: DeviceCommand) => void;
  /** Runs the one-minute schedule now. */
  runSchedule: () => Promise<void>;
};

export type ControlField = {
  label: string;
  defaultValue?: string;
  /** Renders a select whose first option is the default. */
  options?: string[];
};

export type ControlAction<FieldName extends string = string> = {
  label: string;
  fields: Record<FieldName, ControlField>;
  run(values: Record<FieldName, string>): unknown;
};

export type ControlTable = { title: string; rows: Record<string, unknown>[] };

export type ControlLink = { label: string; url: string };

export type ControlPanel = {
  title: string;
  links?: ControlLink[];
  actions: ControlAction[];
  tables: ControlTable[];
};

/** Builds a panel from the current state, for each request of the control page. */
export type ControlPanelFactory = (context: ControlContext) => ControlPanel | Promise<ControlPanel>;

/** Infers the names of `action.fields` for `action.run`. */
export const defineAction = <FieldName extends string>(
  action: ControlAction<FieldName>,
): ControlAction => action;
