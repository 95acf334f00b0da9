export const ActivityTabScreen = (): null => null;

export const activityRoutes = <></>;
