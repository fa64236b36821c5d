import { CameraScreen } from "screens/ratings/CameraScreen/CameraScreen"
import { RateMealScreen } from "screens/ratings/RateMealScreen/RateMealScreen"
import { RatingPhotosScreen } from "screens/ratings/RatingPhotosScreen/RatingPhotosScreen"
import { SupplierRatingsScreen } from "screens/ratings/SupplierRatingsScreen/SupplierRatingsScreen"

import { useCanReadReports, useIsSupervisor } from "../conditions"

export const ratingRoutes = {
  RateMeal: {
    if: useIsSupervisor,
    screen: RateMealScreen,
    linking: "pedidos/:orderId/avaliar",
  },
  // It has no URL: a browser opens the system's camera instead.
  Camera: { if: useIsSupervisor, screen: CameraScreen },
  RatingPhotos: {
    screen: RatingPhotosScreen,
    linking: "pedidos/:orderId/fotos/:mediaId",
  },
  SupplierRatings: {
    if: useCanReadReports,
    screen: SupplierRatingsScreen,
    linking: "avaliacoes/lista",
  },
}
