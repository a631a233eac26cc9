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

export type Attributes = Record<string, string | number>;

/** `content` is markup, and is not escaped. */
export function serialiseElement(tag: string, attributes: Attributes, content = ""): string {
  const attributeList = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${escapeXmlText(String(value))}"`)
    .join("");
  return `<${tag}${attributeList}>${content}</${tag}>`;
}
