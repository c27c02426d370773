import { useNavigation } from '@react-navigation/native';
import { isPaid } from '../utils/entitlement';
import { useSubscriptionsService } from './use-subscriptions';

/** For a paid control on a free screen: opens the paywall if need be, and gives whether the user may go on. */
export function useUnlock(): () => Promise<boolean> {
  const navigation = useNavigation();
  const subscriptions = useSubscriptionsService();
  const hasPaid = (): boolean => isPaid(subscriptions.current().standing);

  return async () => {
    if (hasPaid()) return true;
    await new Promise<void>((resolve) => {
      const stop = navigation.addListener('focus', () => {
        stop();
        resolve();
      });
      navigation.navigate('Paywall');
    });
    return hasPaid();
  };
}
