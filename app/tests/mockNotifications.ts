/** `expo-notifications` for `jest.mock`: jest-expo lacks some of its native modules. */
export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const registerTaskAsync = jest.fn(async () => null);
export const addNotificationResponseReceivedListener = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const clearLastNotificationResponse = jest.fn();
