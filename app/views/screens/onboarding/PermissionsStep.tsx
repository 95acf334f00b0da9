import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { PermissionList } from "../../components/connections/PermissionList";
import { usePermissions } from "../../hooks/usePermissions";
import { useRuntime } from "../../hooks/useRuntime";
import { NextStepButton } from "./NextStepButton";
import { StepScaffold } from "./StepScaffold";

export const PermissionsStep = (): ReactElement => {
  const { adapters, onboarding } = useRuntime();
  const { permissions, allowPermission } = usePermissions();
  const requestablePermissions = permissions.filter(
    ({ status, isNeeded }) => isNeeded && status === "denied",
  );

  // The system shows one permission dialog at a time.
  const requestPermissions = async (): Promise<void> => {
    for (const { name } of requestablePermissions) await allowPermission(name);
  };

  return (
    <StepScaffold
      stepNumber={4}
      icons={["phone-outline", "bell-outline"]}
      title={t(`onboarding.permissions.title.${adapters.platform}`)}
      subtitle={t(`onboarding.permissions.subtitle.${adapters.platform}`)}
      onBack={() => onboarding.setStep("mailbox")}
      footer={
        requestablePermissions.length === 0 ? (
          <NextStepButton nextStep="done" isStepComplete />
        ) : (
          <ButtonRow>
            <NextStepButton nextStep="done" isStepComplete={false} />
            <Button
              label={t("onboarding.permissions.allowAll")}
              isExpanded
              onPress={requestPermissions}
            />
          </ButtonRow>
        )
      }
    >
      <PermissionList />
    </StepScaffold>
  );
};
