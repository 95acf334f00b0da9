import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "../../components/Avatar";
import { DetailScaffold } from "../../components/DetailScaffold";
import type { IconName } from "../../components/Icon";
import { Logo } from "../../components/Logo";
import { StackHeader } from "../../components/StackHeader";
import { TitleBlock } from "../../components/TitleBlock";
import { SPACING } from "../../theme/metrics";

const MARK_SIZE = 60;

type AuthScaffoldProps = {
  /** Default: the logo. */
  icon?: IconName;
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
}: AuthScaffoldProps): ReactElement => (
  <DetailScaffold
    header={hasBackButton && <StackHeader title="" />}
    contentStyle={[styles.content, !hasBackButton && styles.centered]}
  >
    {icon ? <Avatar icon={icon} tone="primary" size={MARK_SIZE} /> : <Logo size={MARK_SIZE} />}
    <TitleBlock title={title} subtitle={subtitle} />
    {children}
  </DetailScaffold>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  centered: { justifyContent: "center", paddingTop: SPACING.xl },
});
