import { Dimensions } from "react-native";

import { computeBaselineOffset } from "../../apps/mobile/src/theme";

declare global {
  interface Window {
    /** Like the system's text size. Text that mounts afterwards needs another call. */
    kerfSetFontScale: (fontScale: number) => Promise<void>;
  }
}

const TEXT_SELECTOR = "[dir], input, textarea";

/**
 * react-native-web drops `maxFontSizeMultiplier` and `allowFontScaling`. The app's `Text` applies
 * both to its baseline offset, which therefore gives the scale that a phone would draw it at.
 */
function getTextScale(style: CSSStyleDeclaration, fontScale: number): number {
  const baselineOffset = parseFloat(style.top);
  if (style.position !== "relative" || !(baselineOffset > 0)) return fontScale;
  return baselineOffset / computeBaselineOffset(parseFloat(style.fontSize), 1);
}

function buildKeyframe(element: Element, fontScale: number): Keyframe {
  const style = getComputedStyle(element);
  const textScale = getTextScale(style, fontScale);
  const { fontSize, lineHeight } = style;
  return {
    fontSize: `calc(${fontSize} * ${textScale})`,
    lineHeight: lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${textScale})`,
  };
}

/** An animation overrides a style without changing the attributes that React owns. */
function scaleText(fontScale: number): Animation[] {
  // All styles are read before the first changes, because nested text inherits its size.
  return [...document.querySelectorAll(TEXT_SELECTOR)]
    .map((element) => ({ element, keyframe: buildKeyframe(element, fontScale) }))
    .map(({ element, keyframe }) => element.animate([keyframe], { fill: "forwards" }));
}

/** Call before the app mounts, so that its `Dimensions` listeners run after this one. */
export function installFontScaleControl(): void {
  let currentFontScale = 1;
  let animations: Animation[] = [];

  // On each resize, react-native-web creates new metrics with a `fontScale` of 1.
  Dimensions.addEventListener("change", ({ window: metrics }) => {
    metrics.fontScale = currentFontScale;
  });

  window.kerfSetFontScale = async (fontScale) => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event("resize"));
    await new Promise(requestAnimationFrame);
    for (const animation of animations) animation.cancel();
    animations = fontScale === 1 ? [] : scaleText(fontScale);
  };
}
