import type { Option } from "components/sheets/OptionListSheet"

/** Turns an enum's labels into picker options, in their declared order. */
export function toOptions<Value extends string>(
  labels: Record<Value, string>
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
  }))
}
