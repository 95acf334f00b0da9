import { formatInviteCode, getInviteLink } from "@ringnote/domains/accounts/inviteCode";
import {
  getInviteCodeOperation,
  regenerateInviteCodeOperation,
} from "@ringnote/domains/accounts/operations";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { confirmAction } from "../../components/ConfirmDialog";
import { DetailScaffold } from "../../components/DetailScaffold";
import { QueryContent } from "../../components/QueryContent";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonCards } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { presentSystemSheet } from "../../components/useModalQueue";
import { StackHeader } from "../../components/StackHeader";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { RADIUS, SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";

const STEPS = [
  { name: "account", icon: "numeric-1-circle-outline" },
  { name: "code", icon: "numeric-2-circle-outline" },
  { name: "connect", icon: "numeric-3-circle-outline" },
] as const;

const InviteCard = ({ code }: { code: string }): ReactElement => {
  const { colors } = useAppTheme();
  const { adapters } = useRuntime();
  const workspace = useMembership().workspace.name;
  const formattedCode = formatInviteCode(code);

  const copyCode = (): Promise<void> =>
    adapters
      .copyText(formattedCode)
      .then(() => showSnackbar(t("team.invite.copied")), showErrorSnackbar);

  const shareInvite = (): Promise<void> =>
    presentSystemSheet(() =>
      adapters.shareText(
        t("team.invite.shareText", { workspace, link: getInviteLink(code), code: formattedCode }),
      ),
    ).catch(showErrorSnackbar);

  return (
    <Card title={t("team.invite.heading")} style={styles.card}>
      <View style={[styles.codeBox, { backgroundColor: colors.primaryContainer }]}>
        <AppText variant="screenTitle" color="primary" selectable isCentered style={styles.code}>
          {formattedCode}
        </AppText>
      </View>
      <AppText variant="secondary">{t("team.invite.message", { workspace })}</AppText>
      <ButtonRow>
        <Button
          label={t("team.invite.copy")}
          icon="content-copy"
          variant="secondary"
          onPress={copyCode}
        />
        <Button
          label={t("team.invite.share")}
          icon="share-variant-outline"
          isExpanded
          onPress={shareInvite}
        />
      </ButtonRow>
    </Card>
  );
};

export const InviteScreen = (): ReactElement => {
  const invite = useOperationQuery(getInviteCodeOperation, {});
  const regeneration = useOperationMutation(regenerateInviteCodeOperation, [
    getInviteCodeOperation,
  ]);

  const regenerateCode = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t("team.invite.regenerateTitle"),
      message: t("team.invite.regenerateMessage"),
      confirmLabel: t("team.invite.regenerateConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await regeneration
      .mutateAsync({})
      .then(() => showSnackbar(t("team.invite.regenerated")), showErrorSnackbar);
  };

  const skeleton = <SkeletonCards cardCount={1} bodyHeight={132} />;
  return (
    <DetailScaffold
      header={<StackHeader title={t("team.invite.title")} />}
      onRefresh={invite.refetch}
    >
      <QueryContent query={invite} skeleton={skeleton}>
        {({ code }) => (
          <>
            {regeneration.isPending ? skeleton : <InviteCard code={code} />}
            <RowGroup>
              <Row
                icon="refresh"
                title={t("team.invite.regenerate")}
                subtitle={t("team.invite.regenerateDetail")}
                trailing={null}
                onPress={regenerateCode}
              />
            </RowGroup>
            <SectionTitle title={t("team.invite.stepsTitle")} />
            <RowGroup>
              {STEPS.map(({ name, icon }) => (
                <Row
                  key={name}
                  icon={icon}
                  title={t(`team.invite.steps.${name}`)}
                  subtitle={t(`team.invite.steps.${name}Detail`)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryContent>
    </DetailScaffold>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  codeBox: { paddingVertical: SPACING.xl, borderRadius: RADIUS.card },
  code: { letterSpacing: 3 },
});
