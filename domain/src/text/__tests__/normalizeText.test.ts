import { expect, it } from "vitest"

import { normalizeMultilineText, normalizeText } from "../normalizeText"

it.each([
  ["surrounding and repeated spaces", "  João   Ramos "],
  ["a no-break space", "João\u00a0Ramos"],
  ["a decomposed accent", "Joa\u0303o Ramos"],
  ["zero-width characters", "\ufeffJo\u200bão Ramos"],
  ["control characters", "João\u0000\nRamos"],
  ["an unpaired surrogate", "João Ramos\ud800"],
])("normalizes %s", (_description, text) => {
  expect(normalizeText(text)).toBe("João Ramos")
})

it("keeps line breaks and emoji in multiline text", () => {
  expect(normalizeMultilineText(" Sem carne\r\nObrigado 👍\u0000")).toBe(
    "Sem carne\nObrigado 👍"
  )
})

it.each(["\r", "\v", "\f", "\u0085"])(
  "keeps %j as a line break",
  (separator) => {
    expect(normalizeMultilineText(`Sem carne${separator}Obrigado`)).toBe(
      "Sem carne\nObrigado"
    )
  }
)
