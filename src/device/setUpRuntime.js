import {Platform} from 'react-native';

// Expo's own bundler would set these. The second keeps React Native's fetch.
Object.assign(process.env, {EXPO_OS: Platform.OS, EXPO_PUBLIC_USE_RN_FETCH: '1'});

// Installs TextDecoder, URL and structuredClone. An import would run before the lines above.
require('expo');
