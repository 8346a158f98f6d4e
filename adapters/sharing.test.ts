import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('copies plain text', async () => {
  await sharing.copyText('<b>家</b>');
  expect(setStringAsync).toHaveBeenCalledWith('<b>家</b>');
});

it('shares text as the message of the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharing.shareText('bahay');
  expect(share).toHaveBeenCalledWith({ message: 'bahay' });
});
