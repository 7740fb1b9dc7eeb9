import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createDevServices } from './createDevServices';
import './preview.css';

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
