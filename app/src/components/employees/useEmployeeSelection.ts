import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { BackHandler, Platform } from "react-native"

export type EmployeeSelection = {
  /** Null outside the selection mode. It outlives a change of search or filters. */
  selectedIds: ReadonlySet<string> | null
  startSelection: () => void
  endSelection: () => void
  setSelected: (employees: { id: string }[], isSelected: boolean) => void
}

export function useEmployeeSelection(): EmployeeSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null
  )
  const isSelecting = selectedIds !== null

  const setSelected = useCallback(
    (employees: { id: string }[], isSelected: boolean) => {
      setSelectedIds((currentIds) => {
        if (!currentIds) {
          return null
        }
        const newIds = new Set(currentIds)
        employees.forEach(({ id }) =>
          isSelected ? newIds.add(id) : newIds.delete(id)
        )
        return newIds
      })
    },
    []
  )

  // Android's back button ends the selection. A browser has no `BackHandler`.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== "android") {
        return
      }
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          setSelectedIds(null)
          return true
        }
      )
      return () => subscription.remove()
    }, [isSelecting])
  )

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
    setSelected,
  }
}
