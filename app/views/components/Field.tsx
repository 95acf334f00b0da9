import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { InlineError } from "./InlineError";

export type FieldProps = {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Shown at the end of the label line. */
  labelAction?: ReactNode;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string | null;
};

/** Puts a label above a form control, and its error or hint below it. */
export const Field = ({
  label,
  isLabelHidden = false,
  labelAction,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View style={styles.field}>
    {!isLabelHidden && (
      <View style={styles.labelRow}>
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
        {labelAction}
      </View>
    )}
    {children}
    <InlineError message={error} />
    {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});
