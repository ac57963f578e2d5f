// Drives the real routes as the owner would.
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  renderRouter,
  screen,
  within,
} from "expo-router/testing-library";
import { AppState, BackHandler, Platform, TextInput } from "react-native";

import { selectAll } from "@/scripts/memoryConnection";
import { cache } from "@/src/hooks/data/cache";
import { repository } from "@/src/services/repository";
import { useJustSaved } from "@/src/stores/justSaved";
import { usePreferences } from "@/src/stores/preferences";
import { useToasts } from "@/src/stores/toast";

import { device } from "./device";
import { productInput } from "./shop";

export { repository, screen };

const listeners = { appState: new Set(), back: new Set() };
const listenIn = (set) => (event, listener) => {
  if (event === "change" || event === "hardwareBackPress") set.add(listener);
  return { remove: () => set.delete(listener) };
};
AppState.addEventListener = listenIn(listeners.appState);
BackHandler.addEventListener = listenIn(listeners.back);
// The preset's TextInput lacks this method of the real one.
TextInput.prototype.setSelection = jest.fn();

let isRunning = false;

/** Lets `ms` of the app's time pass. */
export async function wait(ms = 1) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function launch(url = "/") {
  AppState.currentState = "active";
  await renderRouter("./app", { initialUrl: url });
  isRunning = true;
  await wait();
}

export async function quit() {
  if (isRunning) {
    await screen.unmount();
    await wait(5000);
  }
  isRunning = false;
  await repository.close();
  cache.clear();
  for (const store of [useToasts, usePreferences, useJustSaved])
    store.setState(store.getInitialState(), true);
}

afterEach(async () => {
  device.beforeStatement = null;
  await quit();
  jest.useRealTimers();
});

/** A row is named by a pattern, and any other control by its whole name. */
export const button = (name) => screen.getByRole("button", { name });
export const field = (label) =>
  screen.getAllByLabelText(label).find((element) => element.type === "TextInput");
export const isShown = (text) => screen.queryAllByText(text).length > 0;
export const stored = (source) => selectAll(device.database, source);

export async function tap(...names) {
  for (const name of names) {
    await fireEvent.press(button(name));
    await wait();
  }
}

/** Taps several times before the app has had a chance to react to the first. */
export async function tapQuickly(name, times) {
  const { props } = button(name);
  await act(() => {
    for (let count = 0; count < times; count++) props.onClick({ nativeEvent: {} });
  });
  await wait();
}

export async function longPress(name) {
  await fireEvent(button(name), "longPress");
  await wait();
}

export async function readerAction(name, label) {
  const actionName = button(name).props.accessibilityActions.find(
    (action) => action.label === label,
  ).name;
  await fireEvent(button(name), "accessibilityAction", { nativeEvent: { actionName } });
  await wait();
}

export async function openTab(name) {
  await fireEvent.press(
    within(screen.getByTestId("tabs")).getByRole(Platform.OS === "ios" ? "button" : "tab", {
      name,
    }),
  );
  await wait();
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values))
    await fireEvent.changeText(field(label), text);
  await wait(0);
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(() => listeners.appState.forEach((listener) => listener(state)));
  await wait(0);
}

export async function pressHardwareBack() {
  await act(() => void [...listeners.back].reverse().some((listener) => listener()));
  await wait();
}

export function failWrites() {
  device.beforeStatement = (source) => {
    if (source === "COMMIT") throw new Error("disk I/O error");
  };
}

export function delayStatements(pattern, ms) {
  device.beforeStatement = (source) =>
    pattern.test(source) && new Promise((resume) => setTimeout(resume, ms));
}

export function healStorage() {
  device.beforeStatement = null;
}

/** Stores the category Tools with these products, before the app is launched. */
export async function stockTools(...products) {
  const { id } = await repository.categories.insert("Tools");
  return Promise.all(
    products.map((changes) => repository.products.insert(productInput(id, changes))),
  );
}

/** Whether a view above this button would take a touch first, as a phone asks each of them. */
export function isShielded(name) {
  for (let view = button(name); view; view = view.parent) {
    if (view.type === "View" && view.props.onStartShouldSetResponderCapture?.()) return true;
  }
  return false;
}

/** The list of the screen in front. */
export const list = () =>
  screen.container.queryAll(
    (view) => view.props.onEndReached && !isHiddenFromAccessibility(view),
  )[0];
