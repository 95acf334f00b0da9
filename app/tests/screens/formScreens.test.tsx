import { fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates, NOW, pressButton, renderActivityScreens } from "./renderActivityScreens";

jest.setTimeout(60_000);

const getChoice = (name: string) => screen.getByRole("radio", { name });

describe("Log a call", () => {
  beforeEach(async () => {
    await renderActivityScreens({});
    await pressButton("Log a call");
  });

  test("keeps the chosen outcome when the direction changes", () => {
    fireEvent.press(getChoice("Voicemail"));
    fireEvent.press(getChoice("Incoming"));

    expect(getChoice("Voicemail")).toBeChecked();
  });

  test("selects No answer for a missed call", () => {
    fireEvent.press(getChoice("Missed"));

    expect(getChoice("No answer")).toBeChecked();
  });
});

test("a dialed call that nobody answered is logged without a duration", async () => {
  const call = {
    id: "1",
    record: null,
    phoneE164: "+14155550101",
    startedAt: NOW,
    durationSec: 40,
  };
  const { activity } = await renderActivityScreens({ prompt: { type: "dialed", call } });

  fireEvent.press(getChoice("No answer"));
  await pressButton("Save & log");

  expect(activity.logManually).toHaveBeenCalledWith(
    expect.objectContaining({ outcome: "no_answer", durationSec: 0 }),
    null,
  );
});

describe("a search without results", () => {
  const searchRecords = async (text: string) => {
    await pressButton("Search");
    fireEvent.changeText(screen.getByLabelText("Search contacts and leads"), text);
    // One flush ends the debounce, and the next one delivers the response.
    await flushUpdates();
    await flushUpdates();
  };

  test("prefills the new lead", async () => {
    const { callOperation } = await renderActivityScreens({});
    callOperation.mockResolvedValue({ records: [] });
    await searchRecords("Ilona Varga");

    fireEvent.press(screen.getByText("Create lead or contact"));
    await flushUpdates();

    expect(screen.getByLabelText("Last name")).toHaveDisplayValue("Varga");
  });

  test("does not suggest a new record when Salesforce could not be searched", async () => {
    await renderActivityScreens({});

    await searchRecords("Ilona Varga");

    expect(screen.getByText(/They may be in Salesforce/)).toBeOnTheScreen();
    expect(screen.queryByText("Create lead or contact")).toBeNull();
  });
});
