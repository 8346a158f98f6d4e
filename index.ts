import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { createNativeServices } from '@/adapters';
import { AppRoot } from '@/components/app/app-root';
import { registerWidgets } from '@/widgets';

const services = createNativeServices();

registerWidgets(services.clock);
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services, onReady: SplashScreen.hide }));
