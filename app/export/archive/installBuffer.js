import { Buffer } from "buffer";

// jszip accepts a stream as an entry only if a global Buffer exists at the moment that it loads.
// Every module that imports jszip must import this one first.
globalThis.Buffer ??= Buffer;
