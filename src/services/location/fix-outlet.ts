import type { Fix } from './fix.types';
import type { Location } from './location.types';

/** The way from a source of fixes to their receiver. It starts open, since the system may be waking the app with one. */
export interface FixOutlet {
  connect: Location['onFixes'];
  isOpen(): boolean;
  open(): void;
  /** Does nothing while closed. */
  send(fixes: Fix[]): Promise<void>;
  /** Resolves when the fixes already sent have been dealt with. */
  close(): Promise<void>;
}

export function createFixOutlet(): FixOutlet {
  let receive: ((fixes: Fix[]) => Promise<void>) | undefined;
  let open = true;
  const underWay = new Set<Promise<void>>();
  return {
    connect: (receiver) => void (receive = receiver),
    isOpen: () => open,
    open: () => void (open = true),
    async send(fixes) {
      if (!open || !receive || fixes.length === 0) return;
      const receipt = receive(fixes);
      underWay.add(receipt);
      await receipt.finally(() => underWay.delete(receipt));
    },
    async close() {
      open = false;
      await Promise.allSettled([...underWay]);
    },
  };
}
