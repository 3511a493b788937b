export { SimulatedRsmpController } from './rsmp-controller';
export { typicalProgramme } from './typical-programme';
