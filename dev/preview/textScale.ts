import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

/**
 * Imitates the phone's text size setting, which react-native-web lacks. It
 * ignores `maxFontSizeMultiplier`, so headers and tabs grow more than on a phone.
 */
export function applyTextScale(scale: number): void {
  if (scale === 1) {
    return;
  }
  Dimensions.get('window').fontScale = scale;
  const scaledRules = new WeakSet<CSSRule>();

  function scaleRule(rule: CSSRule) {
    if (!(rule instanceof CSSStyleRule) || scaledRules.has(rule)) {
      return;
    }
    scaledRules.add(rule);
    for (const name of SCALED_PROPERTIES) {
      const value = rule.style.getPropertyValue(name);
      if (value.endsWith('px')) {
        rule.style.setProperty(name, `${parseFloat(value) * scale}px`);
      }
    }
  }

  // Themed styles add their rules on first render.
  new MutationObserver(() => {
    const sheet = document.querySelector<HTMLStyleElement>(
      '#react-native-stylesheet',
    )?.sheet;
    [...(sheet?.cssRules ?? [])].forEach(scaleRule);
  }).observe(document.body, { childList: true, subtree: true });
}
