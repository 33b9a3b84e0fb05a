import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { devicePorts } from './native/device-ports';
import { createFirebasePushGateway } from './native/firebase-push-gateway';
import { App } from './src/App';

const ports = { ...devicePorts, push: createFirebasePushGateway() };

/** `serverUrl` is a build setting, which MainActivity and SceneDelegate pass as a root prop. */
function Root({ serverUrl }) {
  return createElement(App, { serverUrl, ports });
}

AppRegistry.registerComponent(appName, () => Root);
