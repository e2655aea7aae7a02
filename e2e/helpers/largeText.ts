// react-native-web has no font scale, and the props that limit it never reach the DOM. These
// functions run in the page and emulate a phone's text size setting through React's fiber tree.

/** Sets `fontScale` in the state of each `useWindowDimensions`, and waits for the render. */
async function applyWindowFontScale(fontScale) {
  function visitFiber(fiber) {
    for (let hook = fiber.memoizedState; hook?.next !== undefined; hook = hook.next) {
      if (hook.memoizedState?.fontScale) hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
    }
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
  }
  const root = document.getElementById('root');
  const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  visitFiber(root[containerKey].stateNode.current);
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Scales each text element up to its own limit, and returns the inline styles that it replaced. */
function applyTextFontScale(fontScale) {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], span')];
  const updates = elements.map((element) => {
    let scale = fontScale;
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
      scale = allowFontScaling === false ? 1 : Math.min(scale, maxFontSizeMultiplier);
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      original: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      scaled: {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      },
    };
  });
  for (const { element, scaled } of updates) Object.assign(element.style, scaled);
  return updates;
}

/** Runs `action` while the page's text is `fontScale` times its size. */
export async function runWithFontScale(page, fontScale, action) {
  await page.evaluate(applyWindowFontScale, fontScale);
  const updates = await page.evaluateHandle(applyTextFontScale, fontScale);
  await action();
  await updates.evaluate((items) => {
    for (const { element, original } of items) Object.assign(element.style, original);
  });
  await page.evaluate(applyWindowFontScale, 1);
}
