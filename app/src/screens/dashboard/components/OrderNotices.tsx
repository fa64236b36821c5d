import type { DashboardTotals } from "@matula/domain/dashboard/schemas"
import { UNFINISHED_STATUSES } from "@matula/domain/orders/status"
import { addCalendarDays } from "@matula/domain/time/calendar"
import { Notice } from "components/feedback/Notice"
import { useOpenOrderList } from "hooks/useOpenOrderList"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

type OrderNoticesProps = {
  date: string
  totals: DashboardTotals
  /** Narrows the lists that the notices open. */
  frontId?: string[]
  /** Other notices about `date`, which precede that of earlier dates. */
  children?: ReactNode
}

/** The overdue orders of `date`, and the unfinished orders of earlier dates. */
export function OrderNotices({
  date,
  totals: { overdueOrderCount, earlierUnfinishedOrderCount },
  frontId,
  children,
}: OrderNoticesProps): ReactElement {
  const { t } = useTranslation()
  const openOrderList = useOpenOrderList()

  function openOverdueOrders(): void {
    openOrderList(t("dashboard.overdue.title"), {
      frontId,
      isOverdue: true,
      startDate: date,
      endDate: date,
    })
  }

  function openEarlierOrders(): void {
    openOrderList(t("dashboard.earlier.title"), {
      frontId,
      status: UNFINISHED_STATUSES,
      endDate: addCalendarDays(date, -1),
    })
  }

  return (
    <>
      {overdueOrderCount > 0 && (
        <Notice
          tone="error"
          icon={AlarmClock}
          message={t("dashboard.overdue.notice", { count: overdueOrderCount })}
          onPress={openOverdueOrders}
        />
      )}
      {children}
      {earlierUnfinishedOrderCount > 0 && (
        <Notice
          tone="neutral"
          icon={CalendarClock}
          message={t("dashboard.earlier.notice", {
            count: earlierUnfinishedOrderCount,
          })}
          onPress={openEarlierOrders}
        />
      )}
    </>
  )
}
