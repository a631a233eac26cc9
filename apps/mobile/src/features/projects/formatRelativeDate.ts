import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { i18n } from "../../i18n";

/** Returns "Today", "Yesterday", "4 Jan" or, in another year, "18 Dec 2025". */
export function formatRelativeDate(isoDate: string, now: Date = new Date()): string {
  const ageDays = differenceInCalendarDays(now, isoDate);
  if (ageDays === 0) return i18n.t("projects.date.today");
  if (ageDays === 1) return i18n.t("projects.date.yesterday");
  return format(isoDate, isSameYear(now, isoDate) ? "d MMM" : "d MMM yyyy");
}
