import { Caption } from "components/display/Caption"
import { CompanySwitcher } from "components/layout/CompanySwitcher"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { selectIsOffline } from "store/connection/slice"
import type { RootState } from "store/createRootReducer"
import { useAppSelector } from "store/hooks"
import { selectCompanyOptions } from "store/session/slice"
import { colors } from "styles/tokens"

import { styles } from "../styles"

const dotColors = {
  connected: colors.success,
  connecting: colors.warning,
  offline: colors.error,
}

function selectConnectionState(state: RootState): keyof typeof dotColors {
  if (selectIsOffline(state)) {
    return "offline"
  }
  return state.connection.isFeedConnected ? "connected" : "connecting"
}

export function QueueSubtitle(): ReactElement {
  const { t } = useTranslation()
  const connectionState = useAppSelector(selectConnectionState)
  const canSwitchCompany = useAppSelector(selectCompanyOptions).length > 1
  return (
    <View style={styles.subtitle}>
      {canSwitchCompany && <CompanySwitcher />}
      <View style={styles.connection}>
        <View
          style={[
            styles.connectionDot,
            { backgroundColor: dotColors[connectionState] },
          ]}
        />
        <Caption aria-live="polite">
          {t(`queue.connection.${connectionState}`)}
        </Caption>
      </View>
    </View>
  )
}
