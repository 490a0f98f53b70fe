import { exportApp } from './export-app';
import { WEB_APP } from './site';

exportApp(WEB_APP);
