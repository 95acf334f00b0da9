import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { DetailScaffold } from "../../components/DetailScaffold";
import { Icon, type IconName } from "../../components/Icon";
import { StackHeader } from "../../components/StackHeader";
import { SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";

type AuthScaffoldProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  children: ReactNode;
};

export const AuthScaffold = ({
  icon,
  title,
  subtitle,
  hasBackButton = false,
  children,
}: AuthScaffoldProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <DetailScaffold
      header={hasBackButton && <StackHeader title="" />}
      contentStyle={[styles.content, !hasBackButton && styles.centered]}
    >
      <View style={[styles.mark, { backgroundColor: colors.primary }]}>
        <Icon name={icon} size={32} color="onPrimary" />
      </View>
      <View style={styles.titles}>
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{subtitle}</AppText>
      </View>
      {children}
    </DetailScaffold>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  centered: { justifyContent: "center", paddingTop: SPACING.xl },
  mark: { width: 60, height: 60, borderRadius: 16, alignItems: "center", justifyContent: "center" },
  titles: { gap: 6, marginTop: SPACING.sm, marginBottom: SPACING.md },
});
