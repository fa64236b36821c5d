import {
  matchesSearchTerms,
  splitSearchTerms,
  toSearchKey,
} from "@matula/domain/text/search"
import { Text } from "components/display/Text"
import type { QueryState } from "components/feedback/QueryContent"
import { SectionContent } from "components/feedback/SectionContent"
import { SearchField } from "components/forms/SearchField"
import { List } from "components/lists/List"
import { SelectionRow } from "components/lists/SelectionRow"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"
import { joinDetails } from "utils/joinDetails"

import { Sheet } from "./Sheet"

export type Option<Value> = {
  value: Value
  label: string
  description?: string
}

type OptionListSheetProps<Value> = {
  title: string
  subtitle?: string
  role: "radio" | "checkbox"
  options: readonly Option<Value>[]
  /** The source of `options`, whose skeleton or error shows until they arrive. */
  optionsQuery?: QueryState<unknown>
  checkedValues: Value[]
  onPressOption: (value: Value) => void
  onClose: () => void
  footer?: ReactNode
  isBusy?: boolean
}

const MAX_OPTIONS_WITHOUT_SEARCH = 9

/** The body of both option sheets. A long list is virtualized and searchable. */
export function OptionListSheet<Value extends string | null>({
  role,
  options,
  optionsQuery,
  checkedValues,
  onPressOption,
  ...sheetProps
}: OptionListSheetProps<Value>): ReactElement {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState("")
  const emptyText = (
    <Text color="textSecondary" style={styles.emptyText}>
      {t("common.noOptions")}
    </Text>
  )

  function renderOption(option: Option<Value>, key?: string): ReactElement {
    return (
      <SelectionRow
        key={key}
        role={role}
        title={option.label}
        subtitle={option.description}
        isChecked={checkedValues.includes(option.value)}
        onPress={() => onPressOption(option.value)}
      />
    )
  }

  if (optionsQuery && options.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <SectionContent query={optionsQuery}>{() => emptyText}</SectionContent>
      </Sheet>
    )
  }
  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        <View>
          {options.map((option) => renderOption(option, String(option.value)))}
          {options.length === 0 && emptyText}
        </View>
      </Sheet>
    )
  }

  const searchTerms = splitSearchTerms(searchText)
  const matchingOptions = options.filter(({ label, description }) =>
    matchesSearchTerms(
      toSearchKey(joinDetails(label, description)),
      searchTerms
    )
  )
  return (
    <Sheet isFullHeight {...sheetProps}>
      <View style={layout.gutter}>
        <SearchField
          placeholder={t("common.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <List
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={emptyText}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ emptyText: { paddingVertical: spacing.lg } })
