/** Stops the listener that a subscribe or watch function registered. */
export type Unsubscribe = () => void;
