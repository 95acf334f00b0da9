export const BriefingTabScreen = (): null => null;

export const briefingRoutes = <></>;
