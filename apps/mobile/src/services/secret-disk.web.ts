export { disk as secretDisk } from './disk';
