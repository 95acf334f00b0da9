export const ReportsTabScreen = (): null => null;

export const reportRoutes = <></>;
