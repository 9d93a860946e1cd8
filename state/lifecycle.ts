export type Stop = () => void;

/** Creating a service opens nothing. Listeners, timers and sockets begin in `start`. */
export interface Startable {
  start(): Stop;
}

export function stopAll(stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
