import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { DetailScaffold } from "../../components/DetailScaffold";
import { StackHeader } from "../../components/StackHeader";
import { PermissionList } from "./PermissionList";

export const PermissionsScreen = (): ReactElement => (
  <DetailScaffold header={<StackHeader title={t("settings.permissions.title")} />}>
    <PermissionList />
  </DetailScaffold>
);
