export { moonStateAt } from './moonState';
export { nextPhaseEvents } from './phaseEvents';
