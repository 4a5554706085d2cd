import { useTransition } from 'react';
import { useStore } from 'zustand';

import type { DevApi } from '../devApi';
import { DEV_SWITCH_OPTIONS, type DevSwitchName } from '../devSwitches';
import { SAMPLE_ITEMS } from '../samples/sampleItems';
import { LabeledSelect } from './LabeledSelect';

const SWITCH_LABELS: Record<DevSwitchName, string> = {
  segmenter: 'Cutout',
  store: 'Store',
  subscription: 'Subscription',
  disk: 'Disk',
  photoLibrary: 'Photo library',
};
const VISIBLE_EVENT_COUNT = 6;

interface DevPanelProps {
  devApi: DevApi;
}

export const DevPanel = ({ devApi }: DevPanelProps) => {
  const switches = useStore(devApi.devSwitchStore);
  const events = useStore(devApi.devLogStore, (state) => state.events);
  const [isSeeding, startSeeding] = useTransition();

  const addSampleItems = () =>
    startSeeding(async () => {
      await devApi.seedItems(SAMPLE_ITEMS).catch((error: unknown) => window.alert(error));
    });

  return (
    <>
      {(Object.keys(SWITCH_LABELS) as DevSwitchName[]).map((name) => (
        <LabeledSelect
          key={name}
          label={SWITCH_LABELS[name]}
          options={DEV_SWITCH_OPTIONS[name]}
          value={switches[name]}
          onChange={(value) => devApi.devSwitchStore.setState({ [name]: value })}
        />
      ))}
      <button disabled={isSeeding} onClick={addSampleItems} style={{ padding: 8 }}>
        Add sample items
      </button>
      <strong>Stand-in calls</strong>
      {events.length === 0 && <span>None yet</span>}
      {events.slice(-VISIBLE_EVENT_COUNT).map((event, index) => (
        <code key={index} style={{ overflowWrap: 'anywhere' }}>
          {event.kind} {event.detail}
        </code>
      ))}
    </>
  );
};
