import { Picker } from "@react-native-picker/picker";
import type { InteractionKind, Outcome } from "@ringnote/domains/interactions/interaction";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { SelectField } from "../../components/SelectField";
import { listOutcomes } from "../../helpers/summaryInput";
import { CONTROL_HEIGHT, RADIUS, SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";
import { TEXT_STYLES } from "../../theme/typography";

type OutcomePickerProps = {
  kind: InteractionKind;
  value: Outcome | null;
  onChange: (outcome: Outcome | null) => void;
};

const SystemPicker = ({ kind, value, onChange }: OutcomePickerProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <Picker<Outcome | "none">
      mode="dropdown"
      accessibilityLabel={t("activity.summary.outcome")}
      selectedValue={value ?? "none"}
      onValueChange={(selection) => onChange(selection === "none" ? null : selection)}
      dropdownIconColor={colors.onSurface}
      itemStyle={{ color: colors.onSurface }}
      style={[styles.picker, { color: colors.onSurface, backgroundColor: colors.surface }]}
    >
      {(["none", ...listOutcomes(kind)] as const).map((option) => (
        <Picker.Item key={option} value={option} label={t(`activity.summary.outcomes.${option}`)} />
      ))}
    </Picker>
  );
};

/** On iOS the system picker is a tall wheel, so it opens in a sheet. */
const WheelOutcomePicker = (props: OutcomePickerProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const label = t("activity.summary.outcome");
  return (
    <>
      <SelectField
        label={label}
        isLabelHidden
        value={t(`activity.summary.outcomes.${props.value ?? "none"}`)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        onDismiss={() => setIsOpen(false)}
        footer={<Button label={t("common.done")} onPress={() => setIsOpen(false)} />}
      >
        <SystemPicker {...props} />
      </BottomSheet>
    </>
  );
};

const DropdownOutcomePicker = (props: OutcomePickerProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.box, { borderColor: colors.controlOutline }]}>
      <AppText color="onSurfaceVariant">{t("activity.summary.outcome")}</AppText>
      <View style={styles.dropdown}>
        <SystemPicker {...props} />
      </View>
    </View>
  );
};

export const OutcomePicker = Platform.OS === "ios" ? WheelOutcomePicker : DropdownOutcomePicker;

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  dropdown: { width: 160 },
  picker: {
    ...TEXT_STYLES.body,
    minHeight: CONTROL_HEIGHT - 2,
    borderWidth: 0,
    textAlign: "right",
  },
});
