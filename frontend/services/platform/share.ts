import { Share } from 'react-native';

export type ShareOutcome = 'done' | 'copied' | 'failed';

export const share = (message: string): Promise<ShareOutcome> =>
  Share.share({ message }).then(
    () => 'done',
    () => 'failed',
  );
