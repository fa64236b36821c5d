import { configure } from "@testing-library/react-native"
import { setUpTests } from "react-native-reanimated"

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
)
// The real sheet positions itself from native layout events, which Jest lacks.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}))

// React captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10
// React reads this clock to time each component, and to capture the stacks of
// 10,000 more elements every second. Fake timers replace it for the app's code.
performance.now = () => 0

setUpTests()
configure({ asyncUtilTimeout: 5000 })

// Every test starts on Friday 2027-01-08 at 05:30 in São Paulo.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T05:30:00-03:00") })
})
