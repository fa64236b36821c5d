import type { RootState } from "./createRootReducer"
import type { AppStore } from "./createStore"

/** Calls `onChange` whenever the selected value changes. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void
): void {
  let previousValue = selectValue(store.getState())
  store.subscribe(() => {
    const value = selectValue(store.getState())
    if (value !== previousValue) {
      previousValue = value
      onChange(value)
    }
  })
}
