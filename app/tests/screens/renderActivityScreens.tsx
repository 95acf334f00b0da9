import { NavigationContainer } from "@react-navigation/native";
import { DEFAULT_CAPTURE_RULE } from "@ringnote/domains/capture/captureRule";
import { createInteraction } from "@ringnote/domains/interactions/interaction";
import { OperationError } from "@ringnote/domains/shared/operation";
import { QueryClient } from "@tanstack/react-query";
import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createStore } from "zustand/vanilla";
import type { ActivityRow, ActivityState } from "../../activity/activityTypes";
import { EMPTY_MEMBER_STATE } from "../../activity/createStateSelector";
import { createConnectivityStore } from "../../runtime/connectivity";
import type { Runtime } from "../../runtime/createRuntime";
import { ConfirmDialogHost } from "../../views/components/ConfirmDialog";
import { SnackbarHost } from "../../views/components/Snackbar";
import { RootStack } from "../../views/navigation/RootStack";
import { activityRoutes } from "../../views/navigation/routes/activityRoutes";
import { ActivityScreen } from "../../views/screens/activity/ActivityScreen";
import { PromptHost } from "../../views/screens/summary/PromptHost";
import { RuntimeProvider } from "../../views/store/RuntimeProvider";
import { ThemeProvider } from "../../views/theme/ThemeProvider";

jest.mock("../../views/hooks/useConnections", () => ({ useConnections: () => [] }));

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

// FlashList renders no item without a layout, which Jest lacks. FlatList takes the same props.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));

export const NOW = new Date(2027, 0, 11, 15).getTime();

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const MEMBERSHIP = {
  member: { id: "sam", role: "rep", region: "US", crmUserId: "005" },
  workspace: { crmConnected: true, crmProblem: null, crmInstanceUrl: null },
  captureRule: DEFAULT_CAPTURE_RULE,
};

/** Returns a pending call with the contact `name`. */
export const createRow = (name: string, fields: Partial<ActivityRow> = {}): ActivityRow => ({
  ...createInteraction(
    {
      id: name,
      memberId: "sam",
      kind: "call",
      source: "device",
      direction: "outbound",
      startedAt: NOW,
    },
    NOW,
  ),
  durationSec: 60,
  matchState: "matched",
  matchedRecordId: "003",
  matchedRecordName: name,
  location: "server",
  ignoreReason: null,
  deviceLabel: null,
  ...fields,
});

export const toRowState = (rows: ActivityRow[]) => ({
  rows,
  rowsById: new Map(rows.map((row) => [row.id, row])),
});

/** Runs the timers and promises that a render or a press has started. */
export const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(500));

export const pressButton = async (name: string | RegExp) => {
  fireEvent.press(screen.getByRole("button", { name }));
  await flushUpdates();
};

// On iOS, an unmounted sheet holds the modal queue until a timer ends its dismissal.
afterEach(async () => {
  cleanup();
  await flushUpdates();
});

/** Renders Activity and the screens that it opens, on `state` and mock actions. */
export const renderActivityScreens = async (state: Partial<ActivityState>) => {
  jest.useFakeTimers({ now: NOW });
  const createAction = () => jest.fn().mockResolvedValue(undefined);
  const activity = {
    store: createStore<ActivityState>(() => ({
      ...EMPTY_MEMBER_STATE,
      status: "ready",
      permissions: null,
      openedPath: null,
      ...state,
    })),
    watchRow: () => () => undefined,
    getDraft: () => null,
    setDraft: createAction(),
    loadMore: createAction(),
    readHistoryPage: createAction(),
    searchCachedRecords: jest.fn().mockResolvedValue([]),
    saveSummary: createAction(),
    logManually: createAction(),
    ignore: createAction(),
    restore: createAction(),
    retry: createAction(),
    deleteLocally: createAction(),
    logAsNoAnswer: createAction(),
    matchToRecord: createAction(),
  };
  const connectivity = createConnectivityStore();
  const callOperation = jest.fn().mockRejectedValue(new OperationError("offline"));
  const runtime = {
    activity,
    connectivity,
    session: createStore(() => ({ status: "member", membership: MEMBERSHIP })),
    adapters: {
      getTime: () => NOW,
      createUuid: () => "new-id",
      playHaptic: jest.fn(),
      permissions: { openSettings: jest.fn() },
    },
    callOperation,
    queryClient: new QueryClient({ defaultOptions: { queries: { retry: false } } }),
  } as unknown as Runtime;

  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <RuntimeProvider runtime={runtime}>
        <ThemeProvider>
          <NavigationContainer>
            <RootStack.Navigator screenOptions={{ headerShown: false }}>
              <RootStack.Screen name="Tabs" component={ActivityScreen} />
              {activityRoutes}
            </RootStack.Navigator>
            <PromptHost />
          </NavigationContainer>
          <SnackbarHost />
          <ConfirmDialogHost />
        </ThemeProvider>
      </RuntimeProvider>
    </SafeAreaProvider>,
  );
  await flushUpdates();
  return { activity, callOperation, connectivity };
};
