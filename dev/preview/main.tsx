import {createRoot} from 'react-dom/client';
import '../../global.css';
import {DevApp} from '../DevApp';
import {createDevEnvironment} from '../devEnvironment';
import {createBrowserServices} from './browserServices';

const environment = createDevEnvironment({
  deviceServices: createBrowserServices(),
  serverUrl: '/api',
  mockServerUrl: '/mock',
});

// For the browser console and the browser tests.
Object.assign(window, {porchlight: environment});

createRoot(document.getElementById('root')!).render(
  <DevApp environment={environment} />,
);
