import { roleLabels } from "@matula/domain/format/labels"
import { Avatar } from "components/display/Avatar"
import { Card } from "components/display/Card"
import { Icon } from "components/display/Icon"
import { Footer } from "components/layout/Footer"
import { ScrollBody } from "components/layout/ScrollBody"
import { ListRow } from "components/lists/ListRow"
import { RowContent } from "components/lists/RowContent"
import { CompanySheet } from "components/sheets/CompanySheet"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useDisclosure } from "hooks/useDisclosure"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import BuildingComplex from "lucide-react-native/icons/building-complex"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SignOutButton } from "screens/account/components/SignOutButton"
import { useAppSelector } from "store/hooks"
import { selectCompanyOptions } from "store/session/slice"
import { joinDetails } from "utils/joinDetails"

import { ForegroundServiceSetting } from "./ForegroundServiceSetting"
import { NotificationSettings } from "./NotificationSettings"

export function ProfileContent(): ReactElement {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const company = useSelectedCompany()
  const canSwitchCompany = useAppSelector(selectCompanyOptions).length > 1
  const companySheet = useDisclosure()

  return (
    <>
      <ScrollBody>
        <Card variant="outlined">
          <RowContent
            title={company.userName}
            subtitle={user.email}
            leading={<Avatar isLarge name={company.userName} />}
          />
        </Card>
        <View>
          <ListRow
            title={company.label}
            subtitle={joinDetails(
              roleLabels[company.role],
              canSwitchCompany && t("account.switchCompany")
            )}
            leading={<Icon icon={BuildingComplex} />}
            onPress={canSwitchCompany ? companySheet.open : undefined}
          />
          <NotificationSettings />
          <ForegroundServiceSetting />
        </View>
      </ScrollBody>
      <Footer>
        <SignOutButton />
      </Footer>
      {companySheet.isOpen && <CompanySheet onClose={companySheet.close} />}
    </>
  )
}
