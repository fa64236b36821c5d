import { render, screen } from "@testing-library/react-native"
import { Button } from "components/controls/Button"
import { SelectionRow } from "components/lists/SelectionRow"

// Android builds the description from the label and the state, not the text.

it("labels a busy button with its text", () => {
  render(<Button isLoading label="Enviar pedido" onPress={jest.fn()} />)

  expect(screen.getByLabelText("Enviar pedido")).toBeBusy()
})

it("labels a partly checked row with its text", () => {
  render(
    <SelectionRow
      isChecked="mixed"
      title="Marcar todos"
      subtitle="2 de 4 presentes"
      onPress={jest.fn()}
    />
  )

  expect(
    screen.getByLabelText("Marcar todos 2 de 4 presentes")
  ).toBePartiallyChecked()
})
