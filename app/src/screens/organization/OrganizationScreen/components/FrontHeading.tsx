import { frontKindLabels } from "@matula/domain/format/labels"
import type { Front, FrontKind } from "@matula/domain/fronts/schemas"
import { useNavigation } from "@react-navigation/native"
import { TextButton } from "components/controls/TextButton"
import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import type { LucideIcon } from "lucide-react-native"
import Building2 from "lucide-react-native/icons/building-2"
import Trees from "lucide-react-native/icons/trees"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { SupplierWithUsers } from "services/api/organization"
import { layout } from "styles/layout"
import { joinDetails } from "utils/joinDetails"

import { MissingSupplierNotice } from "../../components/MissingSupplierNotice"
import { formatAvailableSuppliers } from "../../formatAvailableSuppliers"
import { styles } from "../styles"

const kindIcons: Record<FrontKind, LucideIcon> = {
  external: Trees,
  internal: Building2,
}

type FrontHeadingProps = { front: Front; suppliers: SupplierWithUsers[] }

export function FrontHeading({
  front,
  suppliers,
}: FrontHeadingProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const supplierNames = formatAvailableSuppliers(suppliers, front.id)
  return (
    <View style={layout.tightStack}>
      <View style={styles.frontBand}>
        <Icon icon={kindIcons[front.kind]} />
        <View style={layout.fill}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {front.name}
          </Text>
          <Caption numberOfLines={2}>
            {joinDetails(frontKindLabels[front.kind], supplierNames)}
          </Caption>
        </View>
        <TextButton
          label={t("common.edit")}
          accessibilityLabel={t("organization.front.editNamed", {
            name: front.name,
          })}
          onPress={() =>
            navigation.navigate("FrontForm", { frontId: front.id })
          }
        />
      </View>
      {supplierNames === null && (
        <MissingSupplierNotice frontId={front.id} suppliers={suppliers} />
      )}
    </View>
  )
}
