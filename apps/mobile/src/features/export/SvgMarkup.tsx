import { useMemo, type ReactElement } from "react";
import { parse, SvgAst, type XmlAST } from "react-native-svg";

import { unescapeXmlText } from "./xmlText";

/** The parser of react-native-svg leaves entities in text nodes as they are. */
function unescapeTextNodes(element: XmlAST): XmlAST {
  const children = element.children.map((child) =>
    typeof child === "string" ? unescapeXmlText(child) : unescapeTextNodes(child),
  );
  return { ...element, children };
}

interface SvgMarkupProps {
  markup: string;
  width: number;
  height: number;
}

export function SvgMarkup({ markup, width, height }: SvgMarkupProps): ReactElement {
  const ast = useMemo(() => parse(markup, unescapeTextNodes), [markup]);
  return <SvgAst ast={ast} override={{ width, height }} />;
}
