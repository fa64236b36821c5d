import "locales/i18n"

import { fireEvent, render, screen } from "@testing-library/react-native"
import { Chip } from "components/controls/Chip"
import { ChipRow } from "components/controls/ChipRow"

function renderChipRow({ visibleWidth = 320, contentWidth = 320 }) {
  render(
    <ChipRow>
      <Chip label="Frente" onPress={jest.fn()} />
    </ChipRow>
  )
  const chip = screen.getByText("Frente")
  fireEvent(chip, "layout", {
    nativeEvent: { layout: { width: visibleWidth } },
  })
  fireEvent(chip, "contentSizeChange", contentWidth, 48)
}

it("indicates chips beyond the screen's edge", () => {
  renderChipRow({ visibleWidth: 320, contentWidth: 480 })

  expect(screen.getByTestId("overflow-indicator")).toBeOnTheScreen()
})

it("has no indicator when only the padding overflows", () => {
  renderChipRow({ visibleWidth: 320, contentWidth: 330 })

  expect(screen.queryByTestId("overflow-indicator")).toBeNull()
})
