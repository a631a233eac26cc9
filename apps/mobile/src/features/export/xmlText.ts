const ENTITIES: readonly (readonly [character: string, entity: string])[] = [
  ["&", "&amp;"],
  ["<", "&lt;"],
  [">", "&gt;"],
  ['"', "&quot;"],
];

export function escapeXmlText(text: string): string {
  return ENTITIES.reduce(
    (result, [character, entity]) => result.replaceAll(character, entity),
    text,
  );
}

export function unescapeXmlText(text: string): string {
  return ENTITIES.reduceRight(
    (result, [character, entity]) => result.replaceAll(entity, character),
    text,
  );
}
