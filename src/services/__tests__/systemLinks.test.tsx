import { Linking } from 'react-native';

import { createSystemLinks } from '../systemLinks';

test('delivers the launch URL once', async () => {
  const launchUrl = 'terrapin://class/ABC';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const links = createSystemLinks();
  const listener = jest.fn();

  links.subscribe(listener);
  links.subscribe(listener);
  await Linking.getInitialURL();

  expect(listener.mock.calls).toEqual([[launchUrl]]);
});
