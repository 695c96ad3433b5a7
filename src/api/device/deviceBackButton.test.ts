import { BackHandler } from 'react-native';
import { deviceBackButton } from './deviceBackButton';

const subscription = { remove: jest.fn() };
const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);

it('registers the handler for hardwareBackPress', () => {
  const handler = () => true;

  deviceBackButton.subscribe(handler);

  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', handler);
});

it('removes the subscription on unsubscribe', () => {
  const unsubscribe = deviceBackButton.subscribe(() => true);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
