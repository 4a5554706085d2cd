import { createStore } from 'zustand/vanilla';

export interface DevEvent {
  kind: string;
  detail?: string;
}

/** The calls that stand-ins received, oldest first. */
export const devLogStore = createStore<{ events: DevEvent[] }>(() => ({ events: [] }));

export function recordDevEvent(kind: string, detail?: string): void {
  devLogStore.setState(({ events }) => ({ events: [...events, { kind, detail }] }));
}
