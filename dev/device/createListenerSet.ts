type Listener<Event> = (event: Event) => void | Promise<void>;

export type ListenerSet<Event> = {
  subscribe: (listener: Listener<Event>) => () => void;
  /** Resolves when every listener has finished. */
  emit: (event: Event) => Promise<void>;
};

export const createListenerSet = <Event = void>(): ListenerSet<Event> => {
  const listeners = new Set<Listener<Event>>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: async (event) => {
      await Promise.all([...listeners].map((listener) => listener(event)));
    },
  };
};
