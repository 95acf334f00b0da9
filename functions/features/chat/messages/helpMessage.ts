import { MAX_COMMAND_LENGTH, type UsageProblem } from "@ringnote/domains/chat/command";
import { MAX_SEARCH_TEXT_LENGTH } from "@ringnote/domains/crm/operations";
import {
  buildActions,
  buildCommandButton,
  buildContext,
  type SlackMessage,
} from "../../../providers/slack/blocks";
import { buildBold, buildCode, buildLines } from "../../../providers/slack/richText";

const PROBLEM_TEXTS: Record<UsageProblem, string> = {
  unknown_command: "That isn’t a Ringnote command. Try one of these.",
  invalid_period: "Reports cover 7, 30 or 90 days.",
  too_long: `That’s too long. Keep a command to ${MAX_COMMAND_LENGTH} characters and a name to ${MAX_SEARCH_TEXT_LENGTH}.`,
};

export const buildHelpMessage = (problem: UsageProblem | null): SlackMessage => {
  const text = problem ? PROBLEM_TEXTS[problem] : "Here’s what Ringnote can do.";
  return {
    text,
    blocks: [
      buildLines([buildBold(text)]),
      buildLines(
        [buildCode("/ringnote add lead"), " or ", buildCode("add contact")],
        [
          "Adds a person to Salesforce. Anything you type after it fills in the form: ",
          buildCode("add lead Jo Doe at Acme, jo@acme.com"),
        ],
      ),
      buildLines(
        [buildCode("/ringnote brief [name]")],
        "Briefs you on a person, or without a name, on your next meeting.",
      ),
      buildLines(
        [buildCode("/ringnote report [7|30|90]")],
        [
          "Activity, response time, pipeline and leads. Managers get the team’s figures, or their own with ",
          buildCode("report me"),
          ".",
        ],
      ),
      buildLines(
        [buildCode("/ringnote competitors [7|30|90]")],
        "The competitors that customers bring up most.",
      ),
      buildActions([
        buildCommandButton("Add a lead", "add lead"),
        buildCommandButton("Next meeting", "brief"),
        buildCommandButton("Report", "report"),
      ]),
      buildContext("Only you see Ringnote’s replies."),
    ],
  };
};
