import { useState } from "react"
import uuid from "react-native-uuid"
import { hasErrorCode } from "services/http/errors"

/** Each rejects with the request's error. */
type RecordRequests<Fields, SavedRecord> = {
  createRecord: (fields: Fields & { id: string }) => Promise<SavedRecord>
  updateRecord: (fields: Fields & { id: string }) => Promise<SavedRecord>
}

/**
 * Returns a function that updates `recordId` or, without it, creates a record.
 * Every attempt to create sends the same id, so a retry cannot create another.
 */
export function useSaveRecord<Fields, SavedRecord>(
  recordId: string | undefined,
  { createRecord, updateRecord }: RecordRequests<Fields, SavedRecord>
): (fields: Fields) => Promise<SavedRecord> {
  const [newId] = useState(() => uuid.v4())

  return async (fields) => {
    if (recordId) {
      return updateRecord({ ...fields, id: recordId })
    }
    try {
      return await createRecord({ ...fields, id: newId })
    } catch (error) {
      if (!hasErrorCode(error, "duplicate_id")) {
        throw error
      }
      // An earlier attempt's response was lost; `fields` may have changed since.
      return updateRecord({ ...fields, id: newId })
    }
  }
}
