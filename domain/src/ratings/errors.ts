export const ratingErrors = {}
