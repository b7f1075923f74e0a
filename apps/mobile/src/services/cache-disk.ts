export { disk as cacheDisk } from './disk';
