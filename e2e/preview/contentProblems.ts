/**
 * Describes each text, input, icon and chart shape of the top layer that cannot be seen.
 * `stateElement` must be in that layer. It runs in the page, so it refers to nothing outside itself.
 */
export function listContentProblems(stateElement) {
  const TEXT = '[dir="auto"]:not(:empty), [dir="auto"] span, textarea, input:not([role="switch"])';
  const SHAPE = 'path, line, rect, circle, ellipse, polyline, polygon';
  const CHART_BAR = '[role="img"] div:empty[style*="background-color"]';
  /** What lies under a screen, a sheet or the lock. A decorative view has no button or heading. */
  const LOWER_LAYER = '[aria-hidden="true"]:has([role="button"], [role="heading"])';
  /** React Navigation keeps hidden icons in its tabs and its back button. */
  const NAVIGATION_ICON = ':is([role="tablist"], a[aria-label$="back"]) svg';
  const HIDDEN_TAB_BAR = '[style*="display: none"] > [role="tablist"]';
  /** Differences from the background, from 0 to 1. A shape or a disabled label can be pale. */
  const MIN_TEXT_DIFFERENCE = 0.3;
  const MIN_PALE_DIFFERENCE = 0.01;
  const MAX_TRANSLUCENT_OPACITY = 0.5;
  const MAX_LINE_WIDTH = 3;

  function listSelfAndAncestors(element) {
    return element === null ? [] : [element, ...listSelfAndAncestors(element.parentElement)];
  }

  /** `none` and a gradient count as transparent. */
  function getColor(element, property) {
    const style = getComputedStyle(element);
    const [red, green, blue, alpha = 1] = style[property].startsWith('rgb')
      ? style[property].match(/[\d.]+/g).map(Number)
      : [0, 0, 0, 0];
    let opacity = alpha * (style[`${property}Opacity`] ?? 1);
    for (let view = element; view !== null && opacity > 0; view = view.parentElement) {
      opacity *= getComputedStyle(view).opacity;
    }
    return { channels: [red, green, blue], opacity };
  }

  function getFillColor(element) {
    return getColor(element, element.matches(SHAPE) ? 'fill' : 'backgroundColor');
  }

  function isOpaque(element) {
    return getFillColor(element).opacity > MAX_TRANSLUCENT_OPACITY;
  }

  /** Returns how much `color` changes `backgroundColors`, which are listed from the top. */
  function getColorDifference(color, backgroundColors) {
    const differences = color.channels.map((value, index) => {
      const backgroundValue = backgroundColors.reduceRight(
        (blend, { channels, opacity }) => blend + (channels[index] - blend) * opacity,
        255,
      );
      return Math.abs(value - backgroundValue);
    });
    return (color.opacity * Math.max(...differences)) / 255;
  }

  /** A toast and a floating button cover content by design. */
  function isFloating(element) {
    const button = element.closest('button');
    const isFloatingButton = button !== null && getComputedStyle(button).boxShadow !== 'none';
    return isFloatingButton || element.closest('[aria-live]') !== null;
  }

  /** In a chart, other shapes, labels and lines cross a shape by design. */
  function canOverlapShape(element) {
    const { width, height } = element.getBoundingClientRect();
    return element.matches(`${SHAPE}, ${TEXT}`) || Math.min(width, height) <= MAX_LINE_WIDTH;
  }

  function isCollapsed(element) {
    return [...element.getClientRects()].some(({ width, height }) => width === 0 || height === 0);
  }

  /** Returns the `overflow` that `element` applies to the point. */
  function getOverflowAt(element, { x, y }) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    // Hit testing rounds, so a point within a pixel of the edge counts as outside.
    if (x < left + 1 || x > right - 1) {
      return getComputedStyle(element).overflowX;
    }
    return y < top + 1 || y > bottom - 1 ? getComputedStyle(element).overflowY : 'visible';
  }

  function getCenter(element) {
    const { left, right, top, bottom } = element.getClientRects()[0];
    return { x: (left + right) / 2, y: (top + bottom) / 2 };
  }

  /** Looks at what is drawn over and under the center of `element`. */
  function findStackProblem(element, colors) {
    const isText = element.matches(TEXT);
    const { x, y } = getCenter(element);
    const stack = document.elementsFromPoint(x, y);
    // A curve can miss its own center. It then lies above the earlier shapes and its `svg`.
    const isDrawnEarlier = (other) =>
      element.closest('svg')?.contains(other) &&
      element.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_PRECEDING;
    const index = stack.findIndex((other) => other === element || isDrawnEarlier(other));

    const isCover = (view) =>
      isOpaque(view) && !isFloating(view) && (isText || !canOverlapShape(view));
    if (stack.slice(0, index).some(isCover)) {
      return 'is covered';
    }

    // A translucent band under the center of a curve says nothing about the rest of it.
    const backgroundColors = stack
      .slice(index)
      .filter((view) => isText || view !== element)
      .filter((view) => !view.matches(SHAPE) || isOpaque(view))
      .map(getFillColor);
    const isEnabledText = isText && element.closest('[aria-disabled="true"]') === null;
    const minDifference = isEnabledText ? MIN_TEXT_DIFFERENCE : MIN_PALE_DIFFERENCE;
    return colors.some((color) => getColorDifference(color, backgroundColors) >= minDifference)
      ? null
      : 'blends into its background';
  }

  function findProblem(element) {
    const colors = element.matches(TEXT)
      ? [getColor(element, 'color')]
      : [getFillColor(element), getColor(element, 'stroke')];
    const isHidden = !element.checkVisibility({ visibilityProperty: true });
    if (isHidden || colors.every(({ opacity }) => opacity === 0)) {
      return 'is transparent';
    }
    const views = listSelfAndAncestors(element.closest('svg, [dir="auto"]') ?? element);
    if (views.some(isCollapsed) && !isFloating(element)) {
      return 'is in a view without a size';
    }
    const { left, right } = views[0].getBoundingClientRect();
    const canScrollHorizontally = (view) => getComputedStyle(view).overflowX === 'auto';
    if ((left < -1 || right > window.innerWidth + 1) && !views.some(canScrollHorizontally)) {
      return 'passes a side of the screen';
    }
    const center = getCenter(element);
    const clippingView = views.find((view) => getOverflowAt(view, center) !== 'visible');
    if (clippingView !== undefined) {
      // The user can scroll to it, or its own text or `svg` truncates it.
      const isIntended =
        getOverflowAt(clippingView, center) === 'auto' || clippingView === views[0];
      return isIntended ? null : 'is clipped';
    }
    return findStackProblem(element, colors);
  }

  const topLayer = document.querySelector('[role="dialog"]') ?? document.body;
  const skippedViews = [
    ...topLayer.querySelectorAll(`${LOWER_LAYER}, ${NAVIGATION_ICON}, ${HIDDEN_TAB_BAR}`),
  ];

  function isInTopLayer(element) {
    return topLayer.contains(element) && !skippedViews.some((view) => view.contains(element));
  }

  function listElements(selector) {
    return [...topLayer.querySelectorAll(selector)].filter(isInTopLayer);
  }

  /** An outline has the background's color by design. It lies evenly around the next shape. */
  function isOutline(shape) {
    const outer = shape.getBoundingClientRect();
    const inner = shape.nextElementSibling?.getBoundingClientRect() ?? outer;
    const margins = [inner.left - outer.left, outer.right - inner.right, inner.top - outer.top];
    return margins.every((margin) => margin > 0 && margin <= MAX_LINE_WIDTH);
  }

  const problems = new Set();

  function addProblem(element, problem) {
    const label = element.closest('[aria-label]')?.ariaLabel ?? '';
    const name = element.matches(TEXT) ? 'text' : `<${element.localName}> of`;
    problems.add(`${name} "${(element.textContent || label).slice(0, 40)}" ${problem}`);
  }

  if (!isInTopLayer(stateElement)) {
    addProblem(stateElement, 'is not in the top layer');
  }
  const shapes = listElements(SHAPE).filter((shape) => shape.getTotalLength() > 0);
  for (const graphic of listElements('svg, [role="img"]')) {
    const hasNoShape = graphic.matches('svg') && !shapes.some((shape) => graphic.contains(shape));
    if (hasNoShape || isCollapsed(graphic)) {
      addProblem(graphic, 'is empty');
    }
  }
  // Hit testing skips a view with `pointerEvents="none"`. A layer outranks react-native-web's rule.
  const hitTestStyle = document.head.appendChild(document.createElement('style'));
  hitTestStyle.textContent = '@layer { * { pointer-events: auto !important } }';
  const solidShapes = shapes.filter(
    (shape) => !shape.matches('[fill^="url"]') && !isOutline(shape),
  );
  for (const element of [...listElements(`${TEXT}, ${CHART_BAR}`), ...solidShapes]) {
    const problem = findProblem(element);
    if (problem !== null) {
      addProblem(element, problem);
    }
  }
  hitTestStyle.remove();
  return [...problems];
}
