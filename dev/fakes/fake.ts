/** A port for the app, and the controls through which a test or the dev panel drives it. */
export interface Fake<Port, Controls> {
  port: Port;
  controls: Controls;
}
