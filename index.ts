import 'expo-router/entry';
import { startPhone } from './components/shell/start-phone';

startPhone();
