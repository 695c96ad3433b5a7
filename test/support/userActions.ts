import { fireEventAsync, screen } from '@testing-library/react-native';

async function pressElement(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: string | RegExp) => pressElement('button', name);
export const pressRadio = (name: string | RegExp) => pressElement('radio', name);
export const pressSwitch = (name: string | RegExp) => pressElement('switch', name);
export const pressTab = (name: string | RegExp) => pressElement('tab', name);

export async function enterText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
