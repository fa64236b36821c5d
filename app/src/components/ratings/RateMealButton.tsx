import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import Star from "lucide-react-native/icons/star"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useAppSelector } from "store/hooks"
import { selectHasRatingDraft } from "store/ratingDrafts/slice"

export function RateMealButton({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasDraft = useAppSelector((state) =>
    selectHasRatingDraft(state, orderId)
  )
  return (
    <Button
      icon={Star}
      label={hasDraft ? t("ratings.resume") : t("ratings.rate")}
      onPress={() => navigation.navigate("RateMeal", { orderId })}
    />
  )
}
