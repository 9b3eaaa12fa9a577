import '@expo/metro-runtime';
import { startApp } from './bootstrap/startApp';

startApp({});
