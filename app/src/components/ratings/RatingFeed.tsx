import type { ComplianceQuery, Rating } from "@matula/domain/ratings/schemas"
import { SegmentedControl } from "components/controls/SegmentedControl"
import { Card } from "components/display/Card"
import { SectionContent } from "components/feedback/SectionContent"
import { Toolbar } from "components/layout/Toolbar"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useGetComplianceQuery } from "services/api/ratings"

import { ComplianceChart } from "./ComplianceChart"
import { RatingList } from "./RatingList"

const LIST_NAMES = ["all", "nonCompliant"] as const

type RatingFeedProps = {
  filters: ComplianceQuery
  complianceTitle: string
  /** Defaults to the ratings that the feed lists. */
  complianceFilters?: ComplianceQuery
  newRatings?: Rating[]
}

/** Compliance per criterion above the ratings, with a non-compliant filter. */
export function RatingFeed({
  filters,
  complianceTitle,
  complianceFilters = filters,
  newRatings,
}: RatingFeedProps): ReactElement {
  const { t } = useTranslation()
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>("all")
  const complianceQuery = useGetComplianceQuery(complianceFilters)

  return (
    <>
      <Toolbar>
        <SegmentedControl
          accessibilityLabel={t("ratings.lists.label")}
          options={LIST_NAMES.map((value) => ({
            value,
            label: t(`ratings.lists.${value}`),
          }))}
          value={listName}
          onChange={setListName}
        />
      </Toolbar>
      <RatingList
        key={listName}
        listName={listName}
        filters={
          listName === "all" ? filters : { ...filters, isCompliant: false }
        }
        newRatings={newRatings}
        header={
          <SectionContent query={complianceQuery}>
            {(compliance) =>
              compliance.ratingCount > 0 && (
                <Card>
                  <ComplianceChart
                    title={complianceTitle}
                    compliance={compliance}
                  />
                </Card>
              )
            }
          </SectionContent>
        }
      />
    </>
  )
}
