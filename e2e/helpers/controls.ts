import { MIN_TOUCH_SIZE } from '../../src/config/layout';

const CONTROL_SELECTOR =
  '[tabindex="0"], button, input, textarea, [role=radio], [role=switch], [role=link], [role=tab]';

/** Lists each visible control that has no role, label or state, or is too small to tap. */
export function listControlFaults(page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap((control) => {
          const label = control.ariaLabel ?? control.textContent;
          const { role, offsetWidth, offsetHeight } = control;
          const faults = {
            'has no role': !role && !control.matches('button, input, textarea'),
            'has no label': !label,
            'has no checked state': ['radio', 'switch'].includes(role) && !control.ariaChecked,
            [`is ${offsetWidth}×${offsetHeight}`]: Math.min(offsetWidth, offsetHeight) < minSize,
          };
          return Object.keys(faults)
            .filter((fault) => faults[fault])
            .map((fault) => `"${label}" ${fault}`);
        }),
      MIN_TOUCH_SIZE,
    );
}
