import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/** The part of React's internal tree that this file reads. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** react-native-web drops the font scaling props, so only React's tree has them. */
function findTextProps(element: HTMLElement): TextProps | undefined {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = fiberEntry?.[1] ?? null;
  while (fiber !== null && fiber.type !== Text && fiber.type !== TextInput) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps;
}

function scaleText(element: HTMLElement, props: TextProps, fontScale: number): void {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize === undefined || props.allowFontScaling === false) {
    return;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  element.style.fontSize = `${fontSize * multiplier}px`;
  if (lineHeight !== undefined) {
    element.style.lineHeight = `${lineHeight * multiplier}px`;
  }
  if (props.adjustsFontSizeToFit === true && element.scrollWidth > element.clientWidth) {
    const fittedSize = (fontSize * multiplier * element.clientWidth) / element.scrollWidth;
    element.style.fontSize = `${Math.floor(fittedSize)}px`;
  }
}

/** Stands in for the phone's text size setting, which react-native-web fixes at 1. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });

  function scaleTexts(): void {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      const props = findTextProps(element);
      if (props !== undefined) {
        scaleText(element, props, fontScale);
      }
    }
    // Discards the mutations of this call, which would cause another.
    observer.takeRecords();
  }
  const observer = new MutationObserver(scaleTexts);
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  window.addEventListener('resize', scaleTexts);
}
