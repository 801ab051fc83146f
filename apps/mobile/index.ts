import { registerRootComponent } from 'expo';
import { App } from '@/app';
import './src/global.css';

registerRootComponent(App);
