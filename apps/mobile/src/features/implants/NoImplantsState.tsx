import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import {
  EMPTY_IMPLANT_FILTER,
  filterImplants,
  type ImplantFilter,
  type SearchIndex,
} from "./filterImplants";
import type { ImplantFilterState } from "./useImplantFilter";

type Cause = "empty" | "filteredOut" | "noResults";

const RECOVERY_CHANGES: Record<Cause, Partial<ImplantFilter>> = {
  empty: { size: "all" },
  filteredOut: { size: "all", type: "all" },
  noResults: EMPTY_IMPLANT_FILTER,
};

function findCause(searchIndex: SearchIndex, filter: ImplantFilter): Cause {
  const hasMatchesAfter = (cause: Cause) =>
    filterImplants(searchIndex, { ...filter, ...RECOVERY_CHANGES[cause] }).length > 0;
  const cause = filter.query.trim() === "" ? "empty" : "filteredOut";
  return hasMatchesAfter(cause) ? cause : "noResults";
}

interface NoImplantsStateProps {
  searchIndex: SearchIndex;
  filterState: ImplantFilterState;
}

/** Says why the list is empty, and offers a change of filter that fills it. */
export function NoImplantsState({ searchIndex, filterState }: NoImplantsStateProps): ReactElement {
  const { t } = useTranslation();
  const { filter, updateFilter } = filterState;
  const cause = findCause(searchIndex, filter);
  return (
    <EmptyState
      icon={SearchX}
      title={t(`implants.${cause}.title`, { size: filter.size })}
      message={t(`implants.${cause}.message`)}
    >
      <Button
        variant="secondary"
        label={t(`implants.${cause}.action`)}
        onPress={() => updateFilter(RECOVERY_CHANGES[cause])}
      />
    </EmptyState>
  );
}
