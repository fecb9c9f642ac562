// Detox fails when a matcher finds several views, and it also searches the screen under a sheet. On
// Android, `by.label` finds both a control and a text that equals its label, so such a control is
// tapped by its text. A regular expression must match the whole text or label.
import { by, device, element, waitFor } from 'detox';

/** Detox waits for animations and timers, but not for the storage library's native calls. */
const ELEMENT_TIMEOUT_MS = 20_000;
const SCROLL_STEP = 200;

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

function matchInput(label) {
  return by.label(label).and(by.type('input-field'));
}

export function findInput(label) {
  return findElement(matchInput(label));
}

/** Leaves the keyboard open, so the next tap fails if the keyboard covers its target. */
export async function enterText(label, text) {
  const input = await findInput(label);
  await input.tap();
  await input.replaceText(text);
}

/** Detox taps only what is visible. The view must be rendered, which a list's far rows are not. */
async function scrollToElement(matcher) {
  // On iOS, the semantic type matches both a scroll view and the component view around it.
  const scrollViewType = device.getPlatform() === 'ios' ? 'RCTEnhancedScrollView' : 'scrollview';
  await waitFor(await findElement(matcher))
    .toBeVisible()
    .whileElement(by.type(scrollViewType).withDescendant(matcher))
    .scroll(SCROLL_STEP, 'down', 0.5, 0.5);
}

export async function scrollAndTapText(text) {
  await scrollToElement(by.text(text));
  await tapText(text);
}

export function scrollToInput(label) {
  return scrollToElement(matchInput(label));
}

/** Chooses the reference entry `name` in the open substance search. */
export async function pickSubstance(name) {
  await enterText('Search substances', name);
  await tapLabel(new RegExp(`${name}, .*`));
}

/** Reinstalls the app and starts it in one of `SCENARIOS`. */
export async function launchScenario(scenarioName) {
  await device.launchApp({ delete: true });
  await tapText(scenarioName);
}

/** Kills the app and starts it on what it has stored. */
export async function relaunchApp() {
  await device.launchApp({ newInstance: true });
  await tapText('relaunch');
}

export function returnToApp() {
  return device.launchApp({ newInstance: false });
}

/** Returns `describe` on `platform`, and `describe.skip` on the other one. */
export function describeOn(platform) {
  return device.getPlatform() === platform ? describe : describe.skip;
}
