import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Button } from "../../components/Button";
import { showSnackbar } from "../../components/Snackbar";
import { useRuntime } from "../../hooks/useRuntime";

type JoinButtonProps = { joinUrl: string; variant: "primary" | "secondary" };

export const JoinButton = ({ joinUrl, variant }: JoinButtonProps): ReactElement => {
  const { adapters } = useRuntime();
  const joinCall = (): void => {
    adapters.openUrl(joinUrl).catch(() => showSnackbar(t("briefing.meeting.joinFailed")));
  };
  return (
    <Button
      label={t("briefing.meeting.join")}
      icon="video-outline"
      variant={variant}
      onPress={joinCall}
      isExpanded
    />
  );
};
