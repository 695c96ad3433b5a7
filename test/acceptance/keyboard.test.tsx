import { Keyboard } from 'react-native';
import { pressButton } from '../support/userActions';
import { renderViewer } from '../support/viewerActions';

it("dismisses Find's keyboard when a sheet opens", async () => {
  await renderViewer();
  await pressButton('Find');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(/^Page 1 of/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
