import { listShownElements, quoteText } from './elements';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'button',
  'input',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join();

export function findSmallTouchTargets(): string[] {
  return listShownElements<HTMLElement>(CONTROL_SELECTOR)
    .filter(
      ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE,
    )
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `small touch target: ${quoteText(ariaLabel ?? textContent)} is ${offsetWidth} x ${offsetHeight} pt`,
    );
}
