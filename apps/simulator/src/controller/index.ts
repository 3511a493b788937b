export { Cabinet, type RequestRefusal } from './cabinet';
