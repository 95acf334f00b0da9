export const EMAIL_SUBJECTS = [
  "Pricing for next quarter",
  "Rollout timeline",
  "Security questionnaire",
  "Notes from our call",
  "Updated order form",
  "Training dates",
  "Question about the API",
];

export const MEETING_SUBJECTS = [
  "Product demo",
  "Quarterly review",
  "Pricing discussion",
  "Onboarding plan",
];

export const CALL_SUMMARIES = [
  "Walked through the pilot results. They want two more team leads on the next call.",
  "Budget review is at the end of the month. Send the one-page summary before then.",
  "Went over the rollout plan. Their IT team needs the single sign-on guide.",
  "Happy with support so far. Asked for a report on adoption by region.",
  "Agreed on training dates. Invite the operations leads.",
];

export const TEXT_MESSAGES = [
  "Thursday at 3 works for me.",
  "Running five minutes late.",
  "Got it, thanks!",
];

/** What customers write about a competitor. Repeated names set the ranking. */
export const COMPETITOR_QUOTES = [
  "How does your routing compare with Brightpath? They quoted 15% less.",
  "Finance asked us to trial Brightpath before we renew.",
  "We left Brightpath over support, so response times matter to us.",
  "Brightpath includes onboarding in its price. Do you?",
  "Our sister company uses Brightpath and likes the dashboards.",
  "We also have a demo with Corvane next week.",
  "Corvane offered a three-year price lock. Can you match it?",
  "Does your export work like the one in Corvane?",
  "Procurement added Dealwright to the shortlist.",
];

/** What reps write about a competitor. */
export const COMPETITOR_REPLIES = [
  "Attached is our side-by-side comparison with Brightpath.",
  "Teams that move over from Corvane are usually live within two weeks.",
];
