import { roleLabels } from "@matula/domain/format/labels"
import { Icon } from "components/display/Icon"
import { Logo } from "components/display/Logo"
import { Text } from "components/display/Text"
import { Footer } from "components/layout/Footer"
import { Screen } from "components/layout/Screen"
import { ScrollBody } from "components/layout/ScrollBody"
import { ListRow } from "components/lists/ListRow"
import { useCurrentUser } from "hooks/useCurrentUser"
import BuildingComplex from "lucide-react-native/icons/building-complex"
import Layers from "lucide-react-native/icons/layers"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { chooseCompany, selectCompanyOptions } from "store/session/slice"

import { SignOutButton } from "../components/SignOutButton"
import { styles } from "./styles"

export function CompanyPickerScreen(): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { email } = useCurrentUser()
  const options = useAppSelector(selectCompanyOptions)
  const hasAccess = options.length > 0

  return (
    <Screen>
      <ScrollBody contentStyle={styles.content}>
        <Logo size={56} />
        <View>
          <Text role="heading" variant="title">
            {hasAccess
              ? t("account.companyPicker.title")
              : t("account.companyPicker.noAccessTitle")}
          </Text>
          <Text color="textSecondary">
            {hasAccess
              ? t("account.companyPicker.message")
              : t("account.companyPicker.noAccessMessage", { email })}
          </Text>
        </View>
        <View>
          {options.map((option) => (
            <ListRow
              key={option.id}
              title={option.label}
              subtitle={roleLabels[option.role]}
              leading={
                <Icon
                  icon={option.companyIds.length > 1 ? Layers : BuildingComplex}
                />
              }
              onPress={() => dispatch(chooseCompany(option.id))}
            />
          ))}
        </View>
      </ScrollBody>
      <Footer>
        <SignOutButton />
      </Footer>
    </Screen>
  )
}
