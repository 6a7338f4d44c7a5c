import { App } from '../src/App';
import { startPreview } from './preview/startPreview';

startPreview(App);
