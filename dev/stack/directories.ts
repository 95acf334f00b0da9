import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "build");
