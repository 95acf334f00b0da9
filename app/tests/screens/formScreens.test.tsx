import { fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates, pressButton, renderActivityScreens } from "./renderActivityScreens";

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

describe("New lead", () => {
  test("is prefilled from a search without results", async () => {
    await renderActivityScreens({});
    await pressButton("Search");
    fireEvent.changeText(screen.getByLabelText("Search contacts and leads"), "Ilona Varga");
    await flushUpdates();
    await flushUpdates();

    fireEvent.press(screen.getByText("Create lead or contact"));
    await flushUpdates();

    expect(screen.getByLabelText("Last name")).toHaveDisplayValue("Varga");
  });
});
