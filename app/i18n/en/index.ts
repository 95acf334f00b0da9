import accounts from "./accounts.json";
import activity from "./activity.json";
import alerts from "./alerts.json";
import briefing from "./briefing.json";
import capture from "./capture.json";
import chat from "./chat.json";
import common from "./common.json";
import competitors from "./competitors.json";
import connections from "./connections.json";
import errors from "./errors.json";
import onboarding from "./onboarding.json";
import records from "./records.json";
import reports from "./reports.json";
import settings from "./settings.json";
import suggestions from "./suggestions.json";
import team from "./team.json";

export const en = {
  accounts,
  activity,
  alerts,
  briefing,
  capture,
  chat,
  common,
  competitors,
  connections,
  errors,
  onboarding,
  records,
  reports,
  settings,
  suggestions,
  team,
};
