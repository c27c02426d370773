import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import type { Services } from '@/services/services.types';
import { App } from './App';
import { launch, type Launch } from './runtime/launch';

/** Starts Daymark on the given services. `Frame` is drawn around the screens. */
export function start(services: Services, Frame: ComponentType<PropsWithChildren> = Fragment): Launch {
  const launched = launch(services);
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} open={launched.runtime} Frame={Frame} />);
  return launched;
}
