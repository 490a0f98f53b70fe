export { DrawerMenu } from './presentation/drawer-menu';
