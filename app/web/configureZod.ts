import * as z from "zod"

// The Content Security Policy forbids the `eval` that Zod compiles schemas with.
// This module must load before any module that declares a schema.
z.config({ jitless: true })
