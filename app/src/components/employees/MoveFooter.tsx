import { Button } from "components/controls/Button"
import { ButtonPair } from "components/layout/ButtonPair"
import { Footer } from "components/layout/Footer"
import { useDisclosure } from "hooks/useDisclosure"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { MoveSheet } from "./MoveSheet"

type MoveFooterProps = { selectedIds: ReadonlySet<string>; onEnd: () => void }

export function MoveFooter({
  selectedIds,
  onEnd,
}: MoveFooterProps): ReactElement {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  return (
    <Footer>
      <ButtonPair>
        <Button
          variant="secondary"
          label={t("employees.selection.cancel")}
          onPress={onEnd}
        />
        <Button
          label={t("employees.move.action", { count: selectedIds.size })}
          isDisabled={selectedIds.size === 0}
          onPress={sheet.open}
        />
      </ButtonPair>
      {sheet.isOpen && (
        <MoveSheet
          employeeIds={[...selectedIds]}
          onMoved={onEnd}
          onClose={sheet.close}
        />
      )}
    </Footer>
  )
}
