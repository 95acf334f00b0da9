import { useMemo, type ReactElement } from "react";
import { t } from "../../../i18n";
import { OptionList } from "../../components/OptionList";
import { showErrorSnackbar } from "../../components/Snackbar";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { listRegionOptions } from "./locationOptions";
import { useUpdateProfile } from "./useUpdateProfile";

export const RegionScreen = ({ navigation }: RootScreenProps<"Region">): ReactElement => {
  const { member } = useMembership();
  const updateProfile = useUpdateProfile();
  const options = useMemo(() => listRegionOptions(), []);
  return (
    <OptionList
      title={t("settings.region")}
      searchLabel={t("settings.regionSearch")}
      options={options}
      value={member.region}
      onChange={(region) => {
        updateProfile({ region }).catch(showErrorSnackbar);
        navigation.goBack();
      }}
    />
  );
};
