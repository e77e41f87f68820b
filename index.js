import { registerRootComponent } from 'expo';

import { parseAppConfig } from '@config/appConfig';
import { registerBackgroundTask } from '@device/native/backgroundTask';
import { createNativeDeviceAdapters, createNativeViews } from '@device/native/nativeAdapters';
import { enableScreenProtection } from '@device/native/screenProtection';
import { applyNativeTheme } from '@device/native/system';
import { runBackgroundSync } from '@services/backgroundSync';
import { createServices } from '@services/createServices';
import appManifest from './app.json';
import { App } from './src/App';

const config = parseAppConfig(
  {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    marketplaceUrl: process.env.EXPO_PUBLIC_MARKETPLACE_URL,
    appVersion: appManifest.expo.version,
  },
  !__DEV__,
);

// Android's headless task loads this module without rendering. It shares these services with a
// UI that opens later, so the process has one database connection and one sync engine.
const services = createServices(createNativeDeviceAdapters(), config);
const views = createNativeViews(Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY));

registerBackgroundTask(() => runBackgroundSync(services), services.device.lifecycle);
enableScreenProtection();
services.settingsStore.subscribe((settings) => applyNativeTheme(settings.theme));

registerRootComponent(() => <App services={services} views={views} />);
