import { registerRootComponent } from 'expo';
import App from './src/App';
import { defineBackgroundTask } from './src/services/background-task';
import { collectInBackground } from './src/store/alerts';

defineBackgroundTask(collectInBackground);
registerRootComponent(App);
