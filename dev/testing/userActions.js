import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Waits until the control is enabled, because a press on a disabled control is ignored. */
export async function pressEnabledControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressEnabledButton(name) {
  return pressEnabledControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
