import { i18n } from "../../i18n";
import { MAX_TITLE_LENGTH } from "../../storage";

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Appends `label`, and truncates `title` so that the result fits `MAX_TITLE_LENGTH`. */
export function createCopyTitle(
  title: string,
  label: string = i18n.t("projects.actions.copySuffix"),
): string {
  const suffix = ` ${label}`;
  const truncatedTitle = title.slice(0, MAX_TITLE_LENGTH - suffix.length);
  return truncatedTitle.replace(TRAILING_HIGH_SURROGATE, "") + suffix;
}
