export { SimulatedRsmpController } from './rsmp-controller';
