import './src/device/setUpRuntime';
import './src/device/polyfills';
import {AppRegistry} from 'react-native';
import {PhoneApp} from 'device/PhoneApp';
import {name} from './app.json';

AppRegistry.registerComponent(name, () => PhoneApp);
