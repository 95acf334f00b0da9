import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { OptionSheet } from "../../components/OptionSheet";
import { Row } from "../../components/Row";
import { showErrorSnackbar } from "../../components/Snackbar";
import { useActivity } from "../../hooks/useActivity";
import { useRuntime } from "../../hooks/useRuntime";

export const SimRow = (): ReactElement => {
  const { activity } = useRuntime();
  const sims = useActivity((state) => state.sims);
  const selectedSimId = useActivity((state) => state.selectedSimId);
  const [isChoosing, setIsChoosing] = useState(false);

  const options = [
    { value: null, label: t("settings.sim.all") },
    ...sims.map(({ id, name }, index) => ({
      value: id,
      label: name ?? t("settings.sim.unnamed", { number: index + 1 }),
    })),
  ];
  return (
    <>
      <Row
        icon="sim-outline"
        title={t("settings.sim.title")}
        value={options.find(({ value }) => value === selectedSimId)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet<string | null>
        isVisible={isChoosing}
        title={t("settings.sim.title")}
        options={options}
        value={selectedSimId}
        onChange={(simId) => activity.selectSim(simId).catch(showErrorSnackbar)}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
};
