import './preview.css';

import {createRoot} from 'react-dom/client';
import {Appearance} from 'react-native';

import {App} from '../src/App';
import {enableTouchDrag} from './enableTouchDrag';
import {setUpScenario} from './setUpScenario';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root".');
}

// react-native-web lacks this method, and the preview has no native views to restyle.
Object.assign(Appearance, {setColorScheme: () => undefined});
enableTouchDrag();
const services = await setUpScenario(new URLSearchParams(location.search));
createRoot(rootElement).render(<App services={services} />);
