import { useEffect, type ReactElement, type ReactNode } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { DetailScaffold } from "../../components/DetailScaffold";
import type { IconName } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { ProgressBar } from "../../components/ProgressBar";
import { TitleBlock } from "../../components/TitleBlock";
import { MIN_TOUCH_TARGET, SPACING } from "../../theme/metrics";
import { StepIllustration } from "./StepIllustration";

const STEP_NUMBERS = [1, 2, 3, 4] as const;

type StepScaffoldProps = {
  stepNumber: (typeof STEP_NUMBERS)[number];
  icons: IconName[];
  title: string;
  subtitle: string;
  onBack?: () => void;
  /** Shown at the end of the header. */
  action?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

export const StepScaffold = ({
  stepNumber,
  icons,
  title,
  subtitle,
  onBack,
  action,
  footer,
  children,
}: StepScaffoldProps): ReactElement => {
  // The steps share one route, so the navigator would leave the app on Android back.
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <DetailScaffold
      header={
        <View>
          <View style={styles.headerRow}>
            <View style={styles.headerSlot}>
              {onBack && <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />}
            </View>
            <AppText variant="label" color="onSurfaceVariant" isCentered style={styles.fill}>
              {t("onboarding.progress", { step: stepNumber, stepCount: STEP_NUMBERS.length })}
            </AppText>
            <View style={styles.headerSlot}>{action}</View>
          </View>
          <View style={styles.progress}>
            {STEP_NUMBERS.map((number) => (
              <View key={number} style={styles.fill}>
                <ProgressBar fraction={number <= stepNumber ? 1 : 0} />
              </View>
            ))}
          </View>
        </View>
      }
      footer={footer}
      contentStyle={styles.content}
    >
      <StepIllustration icons={icons} />
      <TitleBlock title={title} subtitle={subtitle} />
      {children}
    </DetailScaffold>
  );
};

const styles = StyleSheet.create({
  headerRow: { flexDirection: "row", alignItems: "center", paddingHorizontal: 6, paddingTop: 6 },
  headerSlot: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  progress: {
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  fill: { flex: 1 },
  content: { gap: SPACING.lg, paddingTop: SPACING.md },
});
