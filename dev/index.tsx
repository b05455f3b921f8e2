// Enables Fast Refresh in the browser, and on a phone defines `location` as the address of the dev machine.
import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { emulateBrowserTextScale } from './browserTextScale';
import { createDevServices } from './createDevServices';
import { parseDevOptions } from './devOptions';

const SEASON_SERVER_PORT = 8787;

const seasonApiUrl = process.env.EXPO_PUBLIC_SEASON_API_URL ?? `http://${location.hostname}:${SEASON_SERVER_PORT}`;
const options = parseDevOptions(`${location.search}&${process.env.EXPO_PUBLIC_DEV_OPTIONS ?? ''}`);

// A phone detaches inactive tabs by default. Without this call the browser lays out and paints them all.
enableScreens();
if (Platform.OS === 'web' && options.textScale !== 1) emulateBrowserTextScale(options.textScale);
registerApp(createDevServices(seasonApiUrl, options));
