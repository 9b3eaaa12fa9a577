import '@expo/metro-runtime';
import { startApp } from '../bootstrap/startApp';
import { getDevApiUrl } from './app/devApiUrl';
import { localBilling } from './app/localBilling';
import { localPushChannel } from './app/localPushChannel';
import { registerPremiumSwitch } from './app/premiumSwitch';

startApp({ billing: localBilling, push: localPushChannel, defaultApiUrl: getDevApiUrl() });
registerPremiumSwitch();
