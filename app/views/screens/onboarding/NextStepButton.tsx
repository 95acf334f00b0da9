import type { ReactElement } from "react";
import type { OnboardingStep } from "../../../accounts/onboarding";
import { t } from "../../../i18n";
import { Button } from "../../components/Button";
import { useRuntime } from "../../hooks/useRuntime";

type NextStepButtonProps = {
  nextStep: OnboardingStep;
  /** False presents leaving the step as skipping it. */
  isStepComplete: boolean;
};

export const NextStepButton = ({ nextStep, isStepComplete }: NextStepButtonProps): ReactElement => {
  const { onboarding } = useRuntime();
  const completeLabel = t(nextStep === "done" ? "onboarding.finish" : "onboarding.continue");
  return (
    <Button
      label={isStepComplete ? completeLabel : t("onboarding.skip")}
      variant={isStepComplete ? "primary" : "secondary"}
      onPress={() => onboarding.setStep(nextStep)}
    />
  );
};
