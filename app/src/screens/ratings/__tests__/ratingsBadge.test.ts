import { screen } from "@testing-library/react-native"
import { createRatingApi } from "testing/ratingActions"
import { ids } from "testing/records"
import { renderApp } from "testing/renderApp"

it("counts the user's unrated orders of the last 7 days in the badge", async () => {
  const { api } = await renderApp({
    role: "supervisor",
    api: createRatingApi(),
  })

  expect(
    await screen.findByRole("tab", { name: "Avaliações, 1 aguardando" })
  ).toBeOnTheScreen()
  expect(api.history.get.map(({ params }) => params)).toContainEqual(
    expect.objectContaining({
      createdBy: [ids.user],
      status: ["picked_up"],
      hasRating: false,
      startDate: "2027-01-02",
    })
  )
})
