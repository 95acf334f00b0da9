import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Footnote } from "../../components/Footnote";
import { FormSwitchRow } from "../../components/FormSwitchRow";
import { FormTextField } from "../../components/FormTextField";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useOnboarding } from "../../hooks/useOnboarding";
import { LOGGED_KIND_SWITCHES, MAILBOX_SWITCHES } from "../../helpers/captureSwitches";
import { AccountMenu } from "./AccountMenu";
import { StepScaffold } from "./StepScaffold";
import { useCreateWorkspaceForm, useJoinWorkspaceForm } from "./useWorkspaceForms";

const MODES = ["join", "create"] as const;

export const WorkspaceStep = (): ReactElement => {
  const linkedCode = useOnboarding((state) => state.inviteCode);
  const formerWorkspaceName = useOnboarding((state) => state.formerWorkspaceName);
  const [mode, setMode] = useState<(typeof MODES)[number]>("join");
  const join = useJoinWorkspaceForm(linkedCode);
  const create = useCreateWorkspaceForm();
  const { submit, isSubmitting } = mode === "join" ? join : create;

  return (
    <StepScaffold
      stepNumber={1}
      icons={["account-outline", "account-tie-outline", "account-group-outline"]}
      title={t("onboarding.workspace.title")}
      subtitle={t("onboarding.workspace.subtitle")}
      action={<AccountMenu />}
      footer={
        <Button
          label={t(`onboarding.workspace.${mode}`)}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {formerWorkspaceName !== null && (
        <Banner
          tone="warning"
          icon="account-off-outline"
          title={t("onboarding.workspace.removedTitle", { workspace: formerWorkspaceName })}
          message={t("onboarding.workspace.removedMessage")}
        />
      )}
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`onboarding.workspace.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === "join" && (
        <FormTextField
          control={join.control}
          name="code"
          label={t("onboarding.workspace.code")}
          placeholder={t("onboarding.workspace.codePlaceholder")}
          hint={t(
            linkedCode ? "onboarding.workspace.codeFromLink" : "onboarding.workspace.codeHint",
          )}
          icon="ticket-confirmation-outline"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
      )}
      {mode === "create" && (
        <>
          <FormTextField
            control={create.control}
            name="name"
            label={t("team.workspaceName")}
            placeholder={t("onboarding.workspace.namePlaceholder")}
            autoCapitalize="words"
            autoComplete="organization"
            returnKeyType="done"
          />
          <SectionTitle title={t("team.capture.kinds")} />
          <RowGroup>
            {LOGGED_KIND_SWITCHES.map((row) => (
              <FormSwitchRow key={row.name} control={create.control} {...row} />
            ))}
          </RowGroup>
          <Footnote text={t("team.capture.kindsHint")} />
          <RowGroup>
            {MAILBOX_SWITCHES.map((row) => (
              <FormSwitchRow key={row.name} control={create.control} {...row} />
            ))}
          </RowGroup>
          <Footnote text={t("onboarding.workspace.changeLater")} />
        </>
      )}
    </StepScaffold>
  );
};
