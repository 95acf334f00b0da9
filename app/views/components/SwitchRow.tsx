import type { ReactElement } from "react";
import { Switch } from "react-native-paper";
import type { IconName } from "./Icon";
import { Row } from "./Row";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export const SwitchRow = ({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement => (
  <Row
    {...rowProps}
    trailing={
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
      />
    }
  />
);
