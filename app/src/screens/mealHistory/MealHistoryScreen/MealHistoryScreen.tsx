import { periodQuerySchema } from "@matula/domain/api/periodQuerySchema"
import { getMonthPeriod, type Period } from "@matula/domain/time/calendar"
import {
  CommonActions,
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { Toolbar } from "components/layout/Toolbar"
import { List } from "components/lists/List"
import { useClock } from "hooks/useClock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetMealHistoryQuery } from "services/api/mealHistory"

import { EmployeeHeading } from "./components/EmployeeHeading"
import { EmptyPeriod } from "./components/EmptyPeriod"
import { MealHistoryRow } from "./components/MealHistoryRow"
import { MonthStepper } from "./components/MonthStepper"
import { PeriodTotals } from "./components/PeriodTotals"

/** The period defaults to the current month. */
type RouteParams = { employeeId: string } & Partial<Period>

export function MealHistoryScreen({
  route: { params },
}: StaticScreenProps<RouteParams>): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const navigation = useNavigation()
  const period =
    periodQuerySchema.safeParse(params).data ?? getMonthPeriod(today)
  const query = useGetMealHistoryQuery({
    employeeId: params.employeeId,
    ...period,
  })
  // `data` keeps the previous period's response while the next one loads.
  const employee = query.data?.employee

  function setPeriod(newPeriod: Period): void {
    navigation.dispatch(CommonActions.setParams(newPeriod))
  }

  return (
    <StackScreen title={t("mealHistory.title")}>
      {employee && (
        <Toolbar>
          <EmployeeHeading employee={employee} />
          <MonthStepper period={period} onChange={setPeriod} />
        </Toolbar>
      )}
      <QueryContent query={query}>
        {({ entries, totals, lastServiceDate }) => (
          <List
            key={period.startDate}
            data={entries}
            keyExtractor={(entry) => entry.orderId}
            renderItem={({ item }) => <MealHistoryRow entry={item} />}
            ListHeaderComponent={
              entries.length > 0 ? <PeriodTotals totals={totals} /> : null
            }
            ListEmptyComponent={
              <EmptyPeriod
                lastServiceDate={lastServiceDate}
                onChangePeriod={setPeriod}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </StackScreen>
  )
}
