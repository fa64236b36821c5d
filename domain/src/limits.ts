export const MAX_PEOPLE_PER_ORDER = 1000
export const MAX_DAYS_AHEAD = 60

export const MAX_NAME_LENGTH = 120
export const MAX_REGISTRATION_LENGTH = 30
export const MAX_NOTE_LENGTH = 500

export const MAX_PRICE_CENTS = 100_000
export const MAX_ICE_LITERS_PER_PERSON = 20
export const MIN_BOTTLE_LITERS = 0.5
export const MAX_BOTTLE_LITERS = 100

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024
export const MAX_PHOTO_PIXELS = 50_000_000
export const MAX_PHOTOS_PER_RATING = 6
export const MAX_UNATTACHED_PHOTOS = 100
export const UNATTACHED_PHOTO_RETENTION_DAYS = 7

export const MAX_IMPORT_ROWS = 5000
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024

export const MAX_REPORT_DAYS = 366
export const MAX_PDF_ROWS = 5000

export const DEFAULT_PAGE_SIZE = 50
export const MAX_PAGE_SIZE = 200
