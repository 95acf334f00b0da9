export const AlertsTabScreen = (): null => null;

export const useAlertsBadgeCount = (): number => 0;

export const alertRoutes = <></>;
