// Detox fails when a matcher finds several views. On Android, `by.label` finds both a control and a
// text inside it that equals its label, so such a control is tapped by its text. A regular
// expression must match the whole text or label.
import { by, device, element, waitFor } from 'detox';

/** Detox waits for animations and timers, but not for the storage library's native calls. */
const ELEMENT_TIMEOUT_MS = 20_000;

async function findElement(matcher) {
  await waitFor(element(matcher)).toExist().withTimeout(ELEMENT_TIMEOUT_MS);
  return element(matcher);
}

export function findByText(text) {
  return findElement(by.text(text));
}

export function findByLabel(label) {
  return findElement(by.label(label));
}

export async function tapText(text) {
  await (await findByText(text)).tap();
}

export async function tapLabel(label) {
  await (await findByLabel(label)).tap();
}

export async function openTab(title) {
  await (await findElement(by.id(`${title}Tab`))).tap();
}

/** Leaves the keyboard open, so the next tap fails if the keyboard covers its target. */
export async function enterText(label, text) {
  const input = await findElement(by.label(label).and(by.type('input-field')));
  await input.tap();
  await input.replaceText(text);
}

export async function scrollToBottom() {
  // On iOS, the type matches both the scroll view and the component view around it.
  await element(by.type('scrollview')).atIndex(0).scrollTo('bottom');
}

/** Reinstalls the app and starts it in one of `SCENARIOS`. */
export async function launchScenario(scenarioName) {
  await device.launchApp({ delete: true });
  await tapText(scenarioName);
}
