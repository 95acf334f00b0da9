import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type RowProps = {
  title: string;
  /** The line limit of `title`. Default: 1 beside `leading`, else 2. */
  titleLineCount?: number;
  subtitle?: string | null;
  /** The line limit of `subtitle`; 0 for none. Default: 1 beside `leading`, else none. */
  subtitleLineCount?: number;
  /** Follows `subtitle` and stays whole when that is truncated. */
  subtitleSuffix?: string | null;
  icon?: IconName;
  /** Replaces `icon`, for example with an `Avatar`. */
  leading?: ReactNode;
  /** The current value of a setting, shown before the chevron. */
  value?: string;
  /** A status, shown before the chevron. */
  badge?: ReactNode;
  /** Replaces the chevron that a row with `onPress` has; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  accessibilityLabel?: string;
  testID?: string;
};

export const Row = ({
  title,
  subtitle,
  subtitleSuffix,
  icon,
  leading,
  titleLineCount = leading ? 1 : 2,
  subtitleLineCount = leading ? 1 : 0,
  value,
  badge,
  onPress,
  isDestructive = false,
  trailing = onPress && !isDestructive && <Icon name="chevron-right" size={20} />,
  accessibilityLabel,
  testID,
}: RowProps): ReactElement => {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} aria-label={accessibilityLabel} testID={testID} style={styles.row}>
      {leading ?? (icon && <Icon name={icon} color={isDestructive ? "error" : undefined} />)}
      <View style={[styles.text, value !== undefined && styles.textBesideValue]}>
        <AppText
          variant="rowTitle"
          color={isDestructive ? "error" : "onSurface"}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {subtitle ? (
          <View style={styles.subtitleRow}>
            <AppText
              variant="secondary"
              numberOfLines={subtitleLineCount || undefined}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
            {subtitleSuffix ? (
              <AppText
                variant="secondary"
                style={styles.subtitleSuffix}
              >{` · ${subtitleSuffix}`}</AppText>
            ) : null}
          </View>
        ) : null}
      </View>
      {value !== undefined && (
        <AppText color="onSurfaceVariant" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {badge ? <View style={!!trailing && styles.badge}>{badge}</View> : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
  subtitleRow: { flexDirection: "row" },
  subtitle: { flexShrink: 1 },
  subtitleSuffix: { flexShrink: 0 },
  textBesideValue: { flexBasis: "auto", flexShrink: 0, maxWidth: "60%" },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
  badge: { marginRight: -SPACING.sm },
  trailing: { alignItems: "flex-end", gap: SPACING.xs },
});
