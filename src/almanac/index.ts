export { moonStateAt } from './moonState';
export { nextPhaseEvents } from './phaseEvents';
export { nextSpringTides } from './springTides';
