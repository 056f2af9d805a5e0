import 'expo-router/entry';
import { startPhone } from './components/shell/start-phone';
import { getHeadStart } from './lib/session/head-start';

startPhone();
getHeadStart();
