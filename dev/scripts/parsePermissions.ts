const XML_COMMENT = /<!--.*?-->/gs;
const PERMISSION_ELEMENT = /<uses-permission[^>]*?android:name="([^"]+)"[^>]*>/g;
const USAGE_DESCRIPTION_KEY = /(?<=<key>)\w+UsageDescription(?=<\/key>)/g;

/** Returns the sorted union of the manifests' permissions, without those marked for removal. */
export function mergeAndroidPermissions(manifestXmls: readonly string[]): string[] {
  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const manifestXml of manifestXmls) {
    const elements = manifestXml.replace(XML_COMMENT, "").matchAll(PERMISSION_ELEMENT);
    for (const [element, name = ""] of elements) {
      if (element.includes('tools:node="remove"')) removedNames.add(name);
      else declaredNames.add(name);
    }
  }
  return [...declaredNames].filter((name) => !removedNames.has(name)).sort();
}

export function listUsageDescriptionKeys(infoPlistXml: string): string[] {
  return [...(infoPlistXml.match(USAGE_DESCRIPTION_KEY) ?? [])].sort();
}
