import { act, screen } from "@testing-library/react-native"
import { signOut } from "store/session/thunks"
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  typeText,
} from "testing/actions"
import {
  buildPickedPhotos,
  pickPhotos,
  renderRatingForm,
} from "testing/ratingActions"
import { ids } from "testing/records"
import { renderApp } from "testing/renderApp"

it("deletes a draft's photos on sign-out", async () => {
  const { services, store } = await renderRatingForm()
  await pickPhotos(services, buildPickedPhotos(1))

  await act(() => store.dispatch(signOut(ids.user)))

  expect(services.photos.deletePhoto).toHaveBeenCalledWith("1.jpg")
})

it("keeps the draft after leaving the screen", async () => {
  await renderRatingForm()
  await typeText(/Observação geral/, "Faltou sal.")
  await pressHardwareBack()

  await pressButton(/Rascunho/)

  expect(screen.getByDisplayValue("Faltou sal.")).toBeOnTheScreen()
})

it("reopens the form when the process is killed behind the gallery", async () => {
  const { api, services, closeApp } = await renderRatingForm()
  await pressControl("radio", "Higiene: Não conforme")
  await pickPhotos(services, buildPickedPhotos(1))
  jest
    .mocked(services.photos.pickFromGallery)
    .mockReturnValueOnce(new Promise(() => {}))
  await pressButton("Galeria")
  await closeApp()

  await renderApp({ api, services })

  expect(await screen.findByLabelText("Higiene: Não conforme")).toBeChecked()
  expect(screen.getByLabelText("Foto 1 enviada")).toBeOnTheScreen()
})
