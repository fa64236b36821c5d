import type { Team } from "@matula/domain/teams/schemas"
import { QueryContent } from "components/feedback/QueryContent"
import { type ReactElement, useState } from "react"
import { useGetRosterQuery } from "services/api/rosters"
import type { SentOrder } from "store/drafts/submitDraft"

import { ConfirmationSheet } from "./ConfirmationSheet"
import { OrderBuilder } from "./OrderBuilder"

type TeamRosterProps = { team: Team; teams: Team[]; serviceDate: string }

/** Loads the team's roster for the order builder, and confirms a sent order. */
export function TeamRoster(props: TeamRosterProps): ReactElement {
  const query = useGetRosterQuery(props.team.id)
  const [sentOrder, setSentOrder] = useState<SentOrder | null>(null)
  return (
    <>
      <QueryContent query={query}>
        {(roster) => (
          <OrderBuilder
            {...props}
            roster={roster}
            onRefresh={query.refetch}
            onSent={setSentOrder}
          />
        )}
      </QueryContent>
      {sentOrder && (
        <ConfirmationSheet {...sentOrder} onClose={() => setSentOrder(null)} />
      )}
    </>
  )
}
