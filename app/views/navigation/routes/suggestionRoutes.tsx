export const useSuggestionsBadgeCount = (): number => 0;

export const suggestionRoutes = <></>;
