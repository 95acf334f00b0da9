import { t } from "../../i18n";

/** The switches that both workspace creation and the capture rules show. */
export const LOGGED_KIND_SWITCHES = [
  { name: "logCalls", icon: "phone-outline", title: t("team.capture.logCalls") },
  {
    name: "logTexts",
    icon: "message-outline",
    title: t("team.capture.logTexts"),
    subtitle: t("team.capture.logTextsDetail"),
  },
  { name: "logEmails", icon: "email-outline", title: t("team.capture.logEmails") },
  { name: "logMeetings", icon: "calendar-outline", title: t("team.capture.logMeetings") },
] as const;

export const MAILBOX_SWITCHES = [
  {
    name: "importHistory",
    title: t("team.capture.importHistory"),
    subtitle: t("team.capture.importHistoryDetail"),
  },
  {
    name: "reviewBeforeCreate",
    title: t("team.capture.reviewBeforeCreate"),
    subtitle: t("team.capture.reviewBeforeCreateDetail"),
  },
] as const;
