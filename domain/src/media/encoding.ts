/** The app and the server both reduce a photo to a JPEG with these settings. */
export const MAX_PHOTO_EDGE_PIXELS = 1600
export const PHOTO_QUALITY_PERCENT = 80
