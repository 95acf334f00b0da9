/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "gifted-charts-core",
  "standard-navigation",
  "firebase",
  "@firebase",
  "uuid",
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
  transform: {
    "\\.m?[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  clearMocks: true,
});

module.exports = { projects: [createProject("android"), createProject("ios")] };
