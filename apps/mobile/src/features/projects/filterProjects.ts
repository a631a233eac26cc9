import type { Procedure, Project } from "../../storage";

type SearchableProject = Pick<Project, "title" | "patientName" | "procedure">;

export interface ProjectFilter {
  query: string;
  /** `null` matches every procedure. */
  procedure: Procedure | null;
}

// Unicode gives these characters no decomposition, so NFKD leaves them unchanged.
const REPLACEMENTS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  "’": "'",
};

function normaliseSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character);
}

/** Keeps the projects whose title or patient name contains each word of `query`. */
export function filterProjects<Item extends SearchableProject>(
  projects: Item[],
  { query, procedure }: ProjectFilter,
): Item[] {
  const queryWords = normaliseSearchText(query).split(/\s+/);
  return projects.filter((project) => {
    if (procedure !== null && project.procedure !== procedure) return false;
    if (query === "") return true;
    const searchText = normaliseSearchText(`${project.title} ${project.patientName ?? ""}`);
    return queryWords.every((word) => searchText.includes(word));
  });
}
