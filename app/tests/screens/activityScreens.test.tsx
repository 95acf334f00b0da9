import { MAX_SUMMARY_LENGTH } from "@ringnote/domains/interactions/interaction";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import type { ActivityRow } from "../../activity/activityTypes";
import { getRowSubtitle } from "../../views/helpers/describeRow";
import {
  createRow,
  flushUpdates,
  NOW,
  pressButton,
  renderActivityScreens,
  toRowState,
} from "./renderActivityScreens";

// A list row calls `getRowSubtitle` once for each render.
jest.mock("../../views/helpers/describeRow", () => {
  const actual = jest.requireActual("../../views/helpers/describeRow");
  return { ...actual, getRowSubtitle: jest.fn(actual.getRowSubtitle) };
});

jest.setTimeout(60_000);

const openDetail = async (fields: Partial<ActivityRow> = {}) => {
  const runtime = await renderActivityScreens(toRowState([createRow("Priya", fields)]));
  fireEvent.press(screen.getByTestId("interaction-row"));
  await flushUpdates();
  return runtime;
};

const openPrompt = (fields: Partial<ActivityRow> = {}) =>
  renderActivityScreens({ prompt: { type: "row", row: createRow("Priya", fields) } });

describe("Activity", () => {
  test("groups rows by day", async () => {
    await renderActivityScreens(
      toRowState([createRow("Priya"), createRow("Mei", { startedAt: NOW - DAY_MS })]),
    );

    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
  });

  test("re-renders one row when one interaction changes", async () => {
    const rows = ["Priya", "Tomas", "Mei"].map((name) => createRow(name));
    const { activity } = await renderActivityScreens(toRowState(rows));
    const syncedRow = createRow("Tomas", { syncState: "synced" });
    jest.mocked(getRowSubtitle).mockClear();

    act(() => activity.store.setState(toRowState([rows[0]!, syncedRow, rows[2]!])));
    await flushUpdates();

    expect(jest.mocked(getRowSubtitle).mock.calls).toEqual([[syncedRow]]);
  });

  test("searches older activity on request", async () => {
    const { activity } = await renderActivityScreens({ hasMore: true });
    const rows = [createRow("Mei", { summary: "Asked about pallets" }), createRow("Tomas")];
    activity.readHistoryPage.mockResolvedValue({ rows, boundary: null });
    await pressButton("Search");
    fireEvent.changeText(screen.getByLabelText("Search contacts and leads"), "pallets");

    await pressButton("Search older activity");

    expect(screen.getByTestId("interaction-row")).toHaveTextContent(/Mei/);
    expect(screen.queryByRole("button", { name: "Search older activity" })).toBeNull();
  });

  test("shows only the most urgent banner", async () => {
    const { connectivity } = await renderActivityScreens({ isCaptureStalled: true });
    expect(screen.getByText("Calls are captured late")).toBeOnTheScreen();

    act(() => connectivity.setState({ isOnline: false }));

    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
    expect(screen.queryByText("Calls are captured late")).toBeNull();
  });

  test("does not claim that nothing was logged while offline", async () => {
    const { connectivity } = await renderActivityScreens({});

    act(() => connectivity.setState({ isOnline: false }));

    expect(screen.queryByText("Nothing logged yet today")).toBeNull();
  });

  test("says when a call that needs a summary logs by itself", async () => {
    const row = createRow("Priya", { syncDeferredUntil: NOW + 28 * MINUTE_MS });

    await renderActivityScreens({ rowsAwaitingSummary: [row] });

    expect(screen.getByText("Logs by itself in 28 min")).toBeOnTheScreen();
  });

  test("names the deadline of a call that is listed below a postponed one", async () => {
    const heldRow = createRow("Mei", { isHeldForSummary: true });
    const deferredRow = createRow("Priya", { syncDeferredUntil: NOW + 5 * MINUTE_MS });

    await renderActivityScreens({ rowsAwaitingSummary: [heldRow, deferredRow] });

    expect(screen.getByText("One logs by itself in 5 min")).toBeOnTheScreen();
  });
});

describe("the summary sheet", () => {
  test("saves a follow-up that is due tomorrow", async () => {
    const { activity } = await openPrompt();

    fireEvent.changeText(screen.getByLabelText("Summary"), "Send the quote");
    fireEvent.press(screen.getByRole("radio", { name: "Follow up" }));
    await pressButton("Save & log");

    expect(activity.saveSummary).toHaveBeenCalledWith("Priya", {
      summary: "Send the quote",
      outcome: "follow_up",
      followUpDate: "2027-01-12",
    });
  });

  test("keeps a summary over the limit and disables Save", async () => {
    await openPrompt();

    fireEvent.changeText(screen.getByLabelText("Summary"), "a".repeat(MAX_SUMMARY_LENGTH + 2));

    expect(screen.getByText("Shorten this by 2 characters to save it.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save & log" })).toBeDisabled();
  });

  test("shows a storage failure and keeps the text", async () => {
    const { activity } = await openPrompt();
    activity.saveSummary.mockRejectedValue(new Error("Disk full"));

    fireEvent.changeText(screen.getByLabelText("Summary"), "Send the quote");
    await pressButton("Save & log");

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Summary")).toHaveDisplayValue("Send the quote");
  });

  test("offers no call outcomes after a meeting", async () => {
    await openPrompt({ kind: "meeting" });

    expect(screen.getByRole("radio", { name: "No follow-up" })).toBeChecked();
    expect(screen.queryByRole("radio", { name: "Voicemail" })).toBeNull();
  });
});

describe("Interaction detail", () => {
  test("saves the outcome chosen in the system picker", async () => {
    const { activity } = await openDetail();

    if (Platform.OS === "ios") await pressButton("Outcome, None");
    fireEvent(screen.getByLabelText("Outcome"), "valueChange", "voicemail");
    if (Platform.OS === "ios") await pressButton("Done");
    await pressButton("Save & log");

    expect(activity.saveSummary).toHaveBeenCalledWith(
      "Priya",
      expect.objectContaining({ outcome: "voicemail" }),
    );
  });

  test("offers Undo after Ignore", async () => {
    const { activity } = await openDetail();

    await pressButton("Ignore");
    await pressButton("Undo");

    expect(activity.ignore).toHaveBeenCalledWith("Priya");
    expect(activity.restore).toHaveBeenCalledWith("Priya");
  });

  test("deletes only after a confirmation", async () => {
    const { activity } = await openDetail();

    await pressButton("More actions");
    await pressButton(/Delete locally/);
    expect(activity.deleteLocally).not.toHaveBeenCalled();
    await pressButton("Delete");

    expect(activity.deleteLocally).toHaveBeenCalledWith("Priya");
  });

  test("shows Salesforce's refusal with Retry", async () => {
    const { activity } = await openDetail({
      syncState: "failed",
      lastError: "A region is required.",
    });

    await pressButton("Retry");

    expect(screen.getByText("A region is required.")).toBeOnTheScreen();
    expect(activity.retry).toHaveBeenCalledWith("Priya");
  });

  test("logs an unanswered call with one tap", async () => {
    const { activity } = await openDetail({ syncState: "ignored", ignoreReason: "no_answer" });

    await pressButton("Log as No answer");

    expect(activity.logAsNoAnswer).toHaveBeenCalledWith("Priya");
  });

  test("saves a typed summary before the match that logs the call", async () => {
    const { activity } = await openDetail({ matchState: "unmatched", matchedRecordId: null });
    fireEvent.changeText(screen.getByLabelText("Summary"), "New prospect");

    await pressButton(/Match to record/);

    expect(activity.saveSummary).toHaveBeenCalledWith(
      "Priya",
      expect.objectContaining({ summary: "New prospect" }),
    );
  });

  test("matches the candidate that the rep chooses", async () => {
    const candidate = { id: "003B", type: "contact", name: "Owen", company: "Larkfield" } as const;
    const { activity } = await openDetail({
      matchState: "unmatched",
      matchedRecordId: null,
      candidates: [candidate],
    });

    await pressButton(/Owen/);

    expect(activity.matchToRecord).toHaveBeenCalledWith("Priya", candidate);
  });
});
