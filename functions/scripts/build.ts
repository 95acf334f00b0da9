import path from "node:path";
import { bundleFunctions } from "./bundleFunctions";

const outputDirectory = path.resolve(import.meta.dirname, "../../build/functions");
await bundleFunctions(path.resolve(import.meta.dirname, "../index.ts"), outputDirectory);
console.log(`Wrote ${outputDirectory}`);
