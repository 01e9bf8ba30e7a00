import { build } from "vite";
import { createViteConfig } from "../../dev/viteConfig.js";

await build(createViteConfig({ mode: "production" }));
