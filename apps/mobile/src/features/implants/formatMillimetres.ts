import { formatQuantity } from "@kerf/planning";

export function formatMillimetres(valueMm: number): string {
  return formatQuantity({ value: valueMm, unit: "mm" });
}
