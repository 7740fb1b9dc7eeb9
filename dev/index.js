import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createDevServices } from './createDevServices';
import { emulateFontScale } from './emulateFontScale';
import './preview.css';

const { previewFontScale = 1 } = globalThis;
if (previewFontScale !== 1) emulateFontScale(previewFontScale);

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
