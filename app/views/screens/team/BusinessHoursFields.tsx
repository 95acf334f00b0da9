import type { CaptureRuleForm } from "@ringnote/domains/accounts/captureRuleForm";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatTime } from "../../../i18n/formatters";
import { SelectField } from "../../components/SelectField";
import { TimePicker } from "../../components/TimePicker";
import { SPACING } from "../../theme/metrics";

const FIELD_NAMES = ["hoursStart", "hoursEnd"] as const;

/** The date is arbitrary, but has no daylight-saving change that could shift `HH:mm`. */
const toDate = (timeOfDay: string): Date => parseISO(`2027-01-01T${timeOfDay}`);

export const BusinessHoursFields = ({
  control,
}: {
  control: Control<CaptureRuleForm>;
}): ReactElement => {
  const fields = {
    hoursStart: useController({ control, name: "hoursStart" }).field,
    hoursEnd: useController({ control, name: "hoursEnd" }).field,
  };
  const [openName, setOpenName] = useState<keyof typeof fields | null>(null);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {FIELD_NAMES.map((name) => (
          <View key={name} style={styles.column}>
            <SelectField
              label={t(`team.capture.${name}`)}
              icon="clock-outline"
              value={formatTime(toDate(fields[name].value).getTime())}
              onPress={() => setOpenName(openName === name ? null : name)}
            />
          </View>
        ))}
      </View>
      {openName && (
        <TimePicker
          value={toDate(fields[openName].value)}
          onChange={(date) => fields[openName].onChange(lightFormat(date, "HH:mm"))}
          onClose={() => setOpenName(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { padding: SPACING.lg },
  row: { flexDirection: "row", gap: SPACING.md },
  column: { flex: 1 },
});
