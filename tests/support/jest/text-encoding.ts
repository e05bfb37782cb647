import { TextDecoder, TextEncoder } from "node:util";

// jsdom lacks these browser globals.
Object.assign(globalThis, { TextDecoder, TextEncoder });
