import type { Role } from "@ringnote/domains/accounts/member";
import type { ReactElement } from "react";
import { t } from "../../i18n";
import { Badge } from "./Badge";
import type { Tone } from "../theme/colors";

const ROLE_TONES: Record<Role, Tone> = { rep: "neutral", manager: "tertiary", admin: "primary" };

export const RoleBadge = ({ role }: { role: Role }): ReactElement => (
  <Badge label={t(`team.roles.${role}`)} tone={ROLE_TONES[role]} />
);
