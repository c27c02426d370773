import { createContext, use, type Context } from 'react';

/** A context for something that the app provides once at its root, and the hook that reads it. */
export function createServiceContext<Service>(name: string): [Context<Service | null>, () => Service] {
  const context = createContext<Service | null>(null);
  function useService(): Service {
    const service = use(context);
    if (service === null) throw new Error(`${name} is used outside its provider.`);
    return service;
  }
  return [context, useService];
}
